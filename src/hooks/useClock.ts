import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '@/calendar/days';
import { mod } from '@/maths';
import { readClock } from '@/services/clock';
import type { ClockReading } from '@/types/calendar';

/**
 * The time and zone, read again when the screen gains focus, when the app returns to the foreground, and
 * on every minute, so also at midnight. No timer runs while the screen or the app is hidden.
 */
export function useClock(): ClockReading {
    const [reading, setReading] = useState(readClock);

    useFocusEffect(
        useCallback(() => {
            let timer: ReturnType<typeof setTimeout> | undefined;

            function tick(): void {
                const current = readClock();
                setReading(current);
                timer = setTimeout(tick, MS_PER_MINUTE - mod(current.now.getTime(), MS_PER_MINUTE));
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

    return reading;
}
