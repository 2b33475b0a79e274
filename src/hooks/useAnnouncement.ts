import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader speak each new message, unless it comes while muted. A browser needs a
 * live role instead.
 */
export function useAnnouncement(message: string | null, isMuted: boolean = false): void {
    const announce = useEffectEvent((text: string) => {
        if (!isMuted) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    });
    useEffect(() => {
        if (message) {
            announce(message);
        }
    }, [message]);
}
