import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import LatitudeSlider from './LatitudeSlider';
import type { LatitudeSliderProps } from './LatitudeSlider.types';
import { latitudeText } from '@/text/figures';
import { layout, typography } from '@/tokens';

export default function LatitudeField(slider: LatitudeSliderProps): ReactElement {
    return (
        <View>
            <View accessible style={layout.spread}>
                <Text style={typography.note}>Latitude</Text>
                <Text style={typography.strong}>{latitudeText(slider.draft ?? slider.value)}</Text>
            </View>
            <LatitudeSlider {...slider} />
        </View>
    );
}
