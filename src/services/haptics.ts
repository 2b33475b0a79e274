import { Vibration } from 'react-native';

interface Haptics {
    /** A brief vibration, or nothing where there is none to be had. */
    pulse(): void;
}

/** iOS ignores this and uses a length of its own. */
const PULSE_MS = 40;

export const haptics: Haptics = {
    pulse() {
        try {
            Vibration.vibrate(PULSE_MS);
        } catch {
            // The quiz goes on silently.
        }
    },
};
