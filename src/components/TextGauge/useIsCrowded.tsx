import { type ReactElement, useState } from 'react';
import TextGauge from './TextGauge';

/** Whether a view lacks the width that it needs at the normal text size, and the gauge to put in it. */
export function useIsCrowded(neededWidth: number): [boolean, ReactElement] {
    // Keeping the answer and not the room spares most views a second render.
    const [isCrowded, setCrowded] = useState(false);
    return [isCrowded, <TextGauge key="gauge" onRoom={(room) => setCrowded(room < neededWidth)} />];
}
