import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spokenDiscText } from '@/text/figures';
import MoonDisc, { type MoonDiscProps } from './MoonDisc';

/** A disc that a screen reader describes. */
export default function SpokenDisc(props: MoonDiscProps): ReactElement {
    return (
        <View
            accessible
            role="img"
            aria-label={spokenDiscText(props.phaseAngleDeg, props.hemisphere)}
        >
            <MoonDisc {...props} />
        </View>
    );
}
