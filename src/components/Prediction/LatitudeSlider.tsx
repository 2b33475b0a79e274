import Slider from '@react-native-community/slider';
import { type ReactElement, useRef } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { LATITUDE_LIMIT_DEG } from '@/almanac/latitude';
import { clamp } from '@/maths';
import { latitudeText } from '@/text/latitude';
import { colors } from '@/tokens';
import type { LatitudeSliderProps } from './LatitudeSlider.types';
import { styles } from './Prediction.styles';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export default function LatitudeSlider({
    ref,
    value,
    draft,
    onDrag,
    onCommit,
}: LatitudeSliderProps): ReactElement {
    // The sliding callbacks fire only for touch, so any other change has to be committed at once.
    const isSliding = useRef(false);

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
                value={value}
                tapToSeek
                onSlidingStart={() => (isSliding.current = true)}
                onValueChange={(latitude) =>
                    (isSliding.current ? onDrag : onCommit)(Math.round(latitude))
                }
                // Also ends a cancelled touch, such as one on the thumb that became a scroll.
                onSlidingComplete={(latitude) => {
                    isSliding.current = false;
                    onCommit(Math.round(latitude));
                }}
                minimumTrackTintColor={colors.secondaryText}
                maximumTrackTintColor={colors.secondaryText}
                thumbTintColor={colors.accent}
                style={styles.slider}
            />
        </View>
    );
}
