import type { ReactElement } from 'react';
import { Text } from 'react-native';
import Tappable from '@/components/Button/Tappable';
import Icon from '@/components/Icon/Icon';
import { colors, layout, typography } from '@/tokens';
import type { PhaseName } from '@/types/moon';
import type { QuizRound } from '@/types/quiz';
import { styles } from './Quiz.styles';

interface QuizOptionProps {
    name: PhaseName;
    round: QuizRound;
    onChoose: (name: PhaseName) => void;
}

const RIGHT = { icon: 'checkmark-circle', color: colors.right, spoken: 'right answer' } as const;
const WRONG = { icon: 'close-circle', color: colors.wrong, spoken: 'wrong answer' } as const;

export default function QuizOption({ name, round, onChoose }: QuizOptionProps): ReactElement {
    const isLocked = round.chosen !== null;
    const mark = isLocked && name === round.target ? RIGHT : name === round.chosen ? WRONG : null;
    return (
        <Tappable
            repeatable
            testID="quiz-option"
            aria-label={mark ? `${name}, ${mark.spoken}` : name}
            disabled={isLocked}
            onPress={() => onChoose(name)}
            style={[styles.option, mark && { backgroundColor: mark.color }]}
        >
            <Text style={[typography.strong, layout.shrink, mark && styles.markedText]}>
                {name}
            </Text>
            {mark && <Icon name={mark.icon} color={colors.onAccent} />}
        </Tappable>
    );
}
