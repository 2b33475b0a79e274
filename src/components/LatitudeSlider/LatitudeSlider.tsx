import Slider from '@react-native-community/slider';
import { type ReactElement, useRef } from 'react';
import { LATITUDE_LIMIT_DEG } from '@/almanac/latitude';
import { latitudeText } from '@/text/figures';
import { colors } from '@/tokens';
import { styles } from './LatitudeSlider.styles';
import type { LatitudeSliderProps } from './LatitudeSlider.types';

export default function LatitudeSlider({
    value,
    draft,
    onDrag,
    onCommit,
}: LatitudeSliderProps): ReactElement {
    // The sliding callbacks fire only for touch, so any other change has to be committed at once.
    const isSliding = useRef(false);
    return (
        <Slider
            // The slider hands these straight to its native view, which knows no aria-* props.
            accessibilityLabel="Latitude"
            accessibilityValue={{ text: latitudeText(draft ?? value) }}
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
            onSlidingComplete={(latitude) => {
                isSliding.current = false;
                onCommit(Math.round(latitude));
            }}
            minimumTrackTintColor={colors.secondaryText}
            maximumTrackTintColor={colors.secondaryText}
            thumbTintColor={colors.accent}
            style={styles.slider}
        />
    );
}
