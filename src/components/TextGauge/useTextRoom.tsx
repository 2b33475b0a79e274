import { type ReactElement, useState } from 'react';
import TextGauge from './TextGauge';

/** A view's width divided by the text's scale, and the gauge to put in that view. */
export function useTextRoom(): [number, ReactElement] {
    const [room, setRoom] = useState(Infinity);
    return [room, <TextGauge key="gauge" onRoom={setRoom} />];
}
