import type { ReactElement } from 'react';
import { Text } from 'react-native';
import Tappable from '@/components/Button/Tappable';
import { typography } from '@/tokens';
import type { Hemisphere } from '@/types/moon';
import { styles } from './DayCard.styles';

interface HemisphereLinkProps {
    hemisphere: Hemisphere;
    onPress: () => void;
}

export default function HemisphereLink({ hemisphere, onPress }: HemisphereLinkProps): ReactElement {
    return (
        <Tappable
            aria-label={`${hemisphere} view, change latitude`}
            onPress={onPress}
            style={styles.hemisphere}
        >
            <Text style={typography.note}>
                {`${hemisphere} view · `}
                <Text style={styles.link}>Change</Text>
            </Text>
        </Tappable>
    );
}
