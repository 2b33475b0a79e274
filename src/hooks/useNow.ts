import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '@/almanac/days';
import { mod } from '@/almanac/maths';
import { clock } from '@/services/clock';

/**
 * The time, read again when the screen gains focus, when the app returns to the foreground, and
 * on every minute, so also at midnight. No timer runs while the screen or the app is hidden.
 */
export function useNow(): Date {
    const [now, setNow] = useState(() => clock.now());

    useFocusEffect(
        useCallback(() => {
            let timer: ReturnType<typeof setTimeout> | undefined;

            function tick(): void {
                const current = clock.now();
                setNow(current);
                timer = setTimeout(tick, MS_PER_MINUTE - mod(current.getTime(), MS_PER_MINUTE));
            }

            function follow(appState: string): void {
                clearTimeout(timer);
                if (appState !== 'background') {
                    tick();
                }
            }

            follow(AppState.currentState);
            const subscription = AppState.addEventListener('change', follow);
            return () => {
                clearTimeout(timer);
                subscription.remove();
            };
        }, []),
    );

    return now;
}
