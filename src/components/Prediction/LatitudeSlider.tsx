import Slider from '@react-native-community/slider';
import { type ReactElement, useRef, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { LATITUDE_LIMIT_DEG } from '@/almanac/latitude';
import { clamp } from '@/maths';
import { latitudeText } from '@/text/latitude';
import { colors, sizes } from '@/tokens';
import type { LatitudeSliderProps } from './LatitudeSlider.types';

/** iOS reports a scroll's start and the touch that it cancels together, but in no promised order. */
const SCROLL_REPORT_MS = 50;

// The library keeps `style` for its own wrapper, and passes any other prop to the native view.
const THUMB_HIGH = { minHeight: sizes.target };

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export default function LatitudeSlider({
    ref,
    scrollCountRef,
    value,
    draft,
    onDrag,
    onCommit,
}: LatitudeSliderProps): ReactElement {
    // The sliding callbacks fire only for touch, so any other change has to be committed at once.
    const isSliding = useRef(false);
    const scrollCountAtStart = useRef(0);
    // The thumb obeys only a change of `value`. So that follows a release, and can then go back.
    const [released, setReleased] = useState<number | null>(null);

    function startSlide(): void {
        isSliding.current = true;
        scrollCountAtStart.current = scrollCountRef.current;
    }

    /** A touch on the thumb that became a scroll ends here too, and is taken back. */
    function endSlide(latitude: number): void {
        isSliding.current = false;
        setReleased(latitude);
        setTimeout(() => {
            setReleased(null);
            if (scrollCountRef.current === scrollCountAtStart.current) {
                onCommit(Math.round(latitude));
            } else {
                onDrag(null);
            }
        }, SCROLL_REPORT_MS);
    }

    function nudge({ nativeEvent }: AccessibilityActionEvent): void {
        const step = nativeEvent.actionName === 'increment' ? 1 : -1;
        onCommit(clamp(value + step, -LATITUDE_LIMIT_DEG, LATITUDE_LIMIT_DEG));
    }

    return (
        // VoiceOver cannot adjust the library's own view, so screen readers get this one instead.
        <View
            ref={ref}
            accessible
            accessibilityRole="adjustable"
            aria-label="Latitude"
            aria-valuetext={latitudeText(draft ?? value)}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={nudge}
        >
            <Slider
                testID="latitude-slider"
                importantForAccessibility="no"
                minimumValue={-LATITUDE_LIMIT_DEG}
                maximumValue={LATITUDE_LIMIT_DEG}
                step={1}
                // Not the draft, which lags the finger and would pull the thumb back.
                value={released ?? value}
                tapToSeek
                onSlidingStart={startSlide}
                onValueChange={(latitude) =>
                    (isSliding.current ? onDrag : onCommit)(Math.round(latitude))
                }
                onSlidingComplete={endSlide}
                minimumTrackTintColor={colors.secondaryText}
                maximumTrackTintColor={colors.secondaryText}
                thumbTintColor={colors.accent}
                style={THUMB_HIGH}
                {...THUMB_HIGH}
            />
        </View>
    );
}
