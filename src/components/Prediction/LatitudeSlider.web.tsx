import {
    type CSSProperties,
    type ReactElement,
    useEffect,
    useImperativeHandle,
    useRef,
} from 'react';
import type { View } from 'react-native';
import { LATITUDE_LIMIT_DEG } from '@/almanac/latitude';
import { latitudeText } from '@/text/latitude';
import { colors, sizes } from '@/tokens';
import type { LatitudeSliderProps } from './LatitudeSlider.types';

const SLIDER: CSSProperties = {
    width: '100%',
    height: sizes.target,
    margin: 0,
    accentColor: colors.accent,
};

/** The library's web slider takes no arrow keys and tells a screen reader no value. */
export default function LatitudeSlider({
    ref,
    value,
    draft,
    onDrag,
    onCommit,
}: LatitudeSliderProps): ReactElement {
    const inputRef = useRef<HTMLInputElement>(null);
    // In a browser a View is its element.
    useImperativeHandle(ref, () => inputRef.current as unknown as View);
    // A touch on the track moves the thumb at once, before the browser knows that it is a scroll.
    const isCancelled = useRef(false);

    function endTouch(): void {
        isCancelled.current = false;
    }

    // The browser's own change event marks a release or a key press. React's fires on every move.
    useEffect(() => {
        const input = inputRef.current as HTMLInputElement;
        const commit = (): void => onCommit(input.valueAsNumber);
        input.addEventListener('change', commit);
        return () => input.removeEventListener('change', commit);
    }, [onCommit]);

    return (
        <input
            ref={inputRef}
            type="range"
            aria-label="Latitude"
            aria-valuetext={latitudeText(draft ?? value)}
            min={-LATITUDE_LIMIT_DEG}
            max={LATITUDE_LIMIT_DEG}
            step={1}
            value={draft ?? value}
            onChange={({ nativeEvent, target }) =>
                nativeEvent.type === 'input' && !isCancelled.current && onDrag(target.valueAsNumber)
            }
            // A touch gives it no focus, which would leave a typed date unfinished.
            onPointerDown={({ currentTarget }) => currentTarget.focus({ preventScroll: true })}
            // A release on the value that it started from fires no change event.
            onPointerUp={({ currentTarget }) =>
                currentTarget.valueAsNumber === value && onCommit(value)
            }
            onPointerCancel={() => {
                isCancelled.current = true;
                onDrag(null);
            }}
            onTouchEnd={endTouch}
            onTouchCancel={endTouch}
            style={SLIDER}
        />
    );
}
