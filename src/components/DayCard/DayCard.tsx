import { type ReactElement, useRef } from 'react';
import { type ScrollView, Text, View } from 'react-native';
import { dayFiguresFor } from '@/almanac/dayFigures';
import ChangeAnnouncer from '@/components/ChangeAnnouncer/ChangeAnnouncer';
import MoonSummary from '@/components/MoonSummary/MoonSummary';
import Sheet from '@/components/Sheet/Sheet';
import TideSummary from '@/components/TideSummary/TideSummary';
import { moveFocusTo } from '@/services/focus';
import { spokenDayText } from '@/text/dates';
import { spokenDaySummary } from '@/text/figures';
import { layout, typography } from '@/tokens';
import type { EpochDay, Zone } from '@/types/calendar';
import type { Hemisphere } from '@/types/moon';
import DayEvent from './DayEvent';
import DayPager from './DayPager';
import Deferred from './Deferred';
import { EXPLANATION } from './explanation';
import FoldOut from './FoldOut';
import NextPeak from './NextPeak';
import TideStrip from './TideStrip';

interface DayCardProps {
    day: EpochDay;
    zone: Zone;
    hemisphere: Hemisphere;
    isOpen: boolean;
    onChoose: (day: EpochDay) => void;
    onStep: (step: number) => void;
    onClose: () => void;
    onHidden: () => void;
}

/** Shows the whole card with its explanation folded. */
const CARD_HEIGHT = 690;

export default function DayCard({
    day,
    zone,
    hemisphere,
    onChoose,
    onStep,
    onClose,
    ...sheet
}: DayCardProps): ReactElement {
    const titleRef = useRef<View>(null);
    const scrollRef = useRef<ScrollView>(null);
    const figures = dayFiguresFor(day);
    return (
        <Sheet
            {...sheet}
            testID="day-card"
            label={`Moon and tide on ${spokenDayText(day)}`}
            scrollRef={scrollRef}
            preferredHeight={CARD_HEIGHT}
            onShow={() => moveFocusTo(titleRef)}
            onRequestClose={onClose}
            onSwipe={onStep}
            header={
                <>
                    <DayPager day={day} titleRef={titleRef} onStep={onStep} onClose={onClose} />
                    <ChangeAnnouncer message={spokenDaySummary(figures)} />
                </>
            }
        >
            <MoonSummary
                testID="day-card"
                moon={figures.moon}
                hemisphere={hemisphere}
                notes={[
                    `True position: ${figures.truePercent.toFixed(1)}% lit`,
                    `${hemisphere} Hemisphere view`,
                ]}
            />
            <DayEvent figures={figures} zone={zone} />
            <View style={layout.card}>
                <TideSummary testID="day-card" moon={figures.moon} trend={figures.trend} />
                {/* Still below the screen's edge when the sheet starts to slide in. */}
                <Deferred>
                    <TideStrip week={figures.week} chosenDay={day} onChoose={onChoose} />
                    <Text style={typography.note}>
                        Real tides usually follow these figures 1–2 days later
                    </Text>
                    <NextPeak peak={figures.nextPeak} chosenDay={day} onChoose={onChoose} />
                </Deferred>
            </View>
            <Deferred>
                <FoldOut
                    title="How this is worked out"
                    paragraphs={EXPLANATION}
                    scrollRef={scrollRef}
                />
            </Deferred>
        </Sheet>
    );
}
