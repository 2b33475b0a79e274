import type { ReactElement } from 'react';
import { View } from 'react-native';
import MoonDisc, { type MoonDiscProps } from './MoonDisc';
import { spokenDiscText } from '@/text/figures';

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
