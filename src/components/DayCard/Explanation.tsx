import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, Text, View } from 'react-native';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { scrollTo } from '@/services/scrolling';
import { explanationOf } from '@/text/explanation';
import { layout, typography } from '@/tokens';
import type { PhaseName } from '@/types/moon';
import { styles } from './DayCard.styles';
import FoldButton from './FoldButton';

interface ExplanationProps {
    phaseName: PhaseName;
    skyPercent: number;
    /** The scrolling view whose content this is part of. */
    scrollRef: RefObject<ScrollView | null>;
}

export default function Explanation({
    phaseName,
    skyPercent,
    scrollRef,
}: ExplanationProps): ReactElement {
    const animated = !useIsMotionReduced();
    const hasJustOpened = useRef(false);
    const [isOpen, setOpen] = useState(false);

    function toggle(): void {
        setOpen(!isOpen);
        hasJustOpened.current = !isOpen;
    }

    // The text unfolds below the screen's edge, where nobody would see that anything happened.
    function scrollIntoView({ nativeEvent }: LayoutChangeEvent): void {
        if (hasJustOpened.current) {
            hasJustOpened.current = false;
            scrollTo(scrollRef, nativeEvent.layout.y, animated);
        }
    }

    return (
        <View style={[layout.card, styles.explanation]} onLayout={scrollIntoView}>
            <FoldButton text="How this is worked out" isOpen={isOpen} onToggle={toggle} />
            {isOpen &&
                explanationOf(phaseName, skyPercent).map((paragraph, place) => (
                    <Text key={place} style={[typography.note, styles.paragraph]}>
                        {paragraph}
                    </Text>
                ))}
        </View>
    );
}
