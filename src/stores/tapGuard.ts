import { create } from 'zustand';

interface Spot {
    pageX: number;
    pageY: number;
}

/** A little over the 300 ms that Android waits for the second tap of a pair. */
const DOUBLE_TAP_MS = 350;

export const useTapGuard = create<{ spot: Spot | null }>(() => ({ spot: null }));

let liftTimer: ReturnType<typeof setTimeout> | undefined;

/** Lets nothing take a second tap where this one was. A press by key or screen reader has no place. */
export function guardTap({ pageX, pageY }: Spot): void {
    if (pageX || pageY) {
        useTapGuard.setState({ spot: { pageX, pageY } });
        clearTimeout(liftTimer);
        liftTimer = setTimeout(() => useTapGuard.setState({ spot: null }), DOUBLE_TAP_MS);
    }
}
