import type { ReactElement } from 'react';
import { useTextRoom } from './useTextRoom';

/** Whether a view lacks the width that it needs at the normal text size, and the gauge to put in it. */
export function useIsCrowded(neededWidth: number): [boolean, ReactElement] {
    const [room, gauge] = useTextRoom();
    return [room < neededWidth, gauge];
}
