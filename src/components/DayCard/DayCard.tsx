import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { dayMoonOf } from '@/almanac/dayMoon';
import ChangeAnnouncer from '@/components/ChangeAnnouncer/ChangeAnnouncer';
import DoubleTapGuard from '@/components/DoubleTapGuard/DoubleTapGuard';
import MoonSummary from '@/components/MoonSummary/MoonSummary';
import Sheet from '@/components/Sheet/Sheet';
import TideSummary from '@/components/TideSummary/TideSummary';
import { moveFocusTo } from '@/services/focus';
import { spokenDayText } from '@/text/dates';
import { moonNotes, spokenDaySummary } from '@/text/dayCard';
import { layout } from '@/tokens';
import type { EpochDay, LocalClock } from '@/types/calendar';
import type { Hemisphere } from '@/types/moon';
import DayPager from './DayPager';
import Deferred from './Deferred';
import Explanation from './Explanation';
import HemisphereLink from './HemisphereLink';
import MoonNotes from './MoonNotes';
import PhaseList from './PhaseList';
import SpringTideList from './SpringTideList';
import TideStrip from './TideStrip';
import { useCardScroll } from './useCardScroll';

interface DayCardProps {
    day: EpochDay;
    clock: LocalClock;
    hemisphere: Hemisphere;
    isOpen: boolean;
    onChoose: (day: EpochDay) => void;
    onStep: (step: number) => void;
    onChangeLatitude: () => void;
    onClose: () => void;
    onHidden: () => void;
}

/** Shows the whole card with its lists folded. */
const CARD_HEIGHT = 920;

export default function DayCard({
    day,
    clock,
    hemisphere,
    isOpen,
    onChoose,
    onStep,
    onChangeLatitude,
    onClose,
    onHidden,
}: DayCardProps): ReactElement {
    const titleRef = useRef<View>(null);
    const { scrollRef, onScroll, onMoonLayout, showFigures, holdStrip } = useCardScroll();
    const [shiftCount, setShiftCount] = useState(0);
    const dayMoon = dayMoonOf(day);

    function chooseOnStrip(other: EpochDay): void {
        onChoose(other);
        holdStrip();
    }

    function step(by: number): void {
        onStep(by);
        showFigures();
    }

    /** The tap is about to put something else under the finger. */
    function guardShift(): void {
        setShiftCount((count) => count + 1);
    }

    function startAtTop(): void {
        showFigures();
        moveFocusTo(titleRef);
    }

    function jumpTo(other: EpochDay): void {
        onChoose(other);
        startAtTop();
        guardShift();
    }

    return (
        <Sheet
            testID="day-card"
            label={`Moon and tide on ${spokenDayText(day)}`}
            isOpen={isOpen}
            scrollRef={scrollRef}
            preferredHeight={CARD_HEIGHT}
            onShow={startAtTop}
            onRequestClose={onClose}
            onHidden={onHidden}
            onSwipe={step}
            onScroll={onScroll}
            header={
                <>
                    <DayPager day={day} titleRef={titleRef} onStep={step} onClose={onClose} />
                    <ChangeAnnouncer message={spokenDaySummary(day, dayMoon.moon)} />
                </>
            }
        >
            <View testID="day-card-moon" onLayout={onMoonLayout}>
                <MoonSummary testID="day-card" moon={dayMoon.moon} hemisphere={hemisphere}>
                    <MoonNotes notes={moonNotes(day, dayMoon, clock)} />
                    <HemisphereLink hemisphere={hemisphere} onPress={onChangeLatitude} />
                </MoonSummary>
            </View>
            <View style={layout.card}>
                <TideSummary testID="day-card" moon={dayMoon.moon} />
                {/* Still below the screen's edge when the sheet starts to slide in. */}
                <Deferred>
                    <TideStrip day={day} zone={clock.zone} onChoose={chooseOnStrip} />
                    <SpringTideList
                        onFold={guardShift}
                        day={day}
                        zone={clock.zone}
                        onChoose={jumpTo}
                    />
                </Deferred>
            </View>
            <Deferred>
                <PhaseList day={day} clock={clock} hemisphere={hemisphere} onChoose={jumpTo} />
                <Explanation
                    onFold={guardShift}
                    skyPercent={dayMoon.skyPercent}
                    scrollRef={scrollRef}
                />
            </Deferred>
            {shiftCount > 0 && <DoubleTapGuard key={shiftCount} />}
        </Sheet>
    );
}
