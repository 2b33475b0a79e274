import { type ReactElement, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { dayMoonOf } from '@/almanac/dayMoon';
import { shoreTidesOn } from '@/almanac/dayTides';
import ChangeAnnouncer from '@/components/ChangeAnnouncer/ChangeAnnouncer';
import MoonSummary from '@/components/MoonSummary/MoonSummary';
import Sheet from '@/components/Sheet/Sheet';
import TideSummary from '@/components/TideSummary/TideSummary';
import { clamp } from '@/maths';
import { moveFocusTo } from '@/services/focus';
import { spokenDayText } from '@/text/dates';
import { moonNotes, spokenDaySummary } from '@/text/dayCard';
import { layout, sizes, spacing } from '@/tokens';
import type { EpochDay, LocalClock } from '@/types/calendar';
import type { Hemisphere } from '@/types/moon';
import DayPager from './DayPager';
import Deferred from './Deferred';
import Explanation from './Explanation';
import HemisphereLink from './HemisphereLink';
import MoonNotes from './MoonNotes';
import PhaseList from './PhaseList';
import ShoreLine from './ShoreLine';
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
const CARD_HEIGHT = 970;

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
    const { scrollRef, topRef, stripRef, slack, onScroll, showFigures, holdStrip } =
        useCardScroll(day);
    // A narrow phone gives up some margin, so that the strip's seven days are still seven thumbs wide.
    const margin = clamp((useWindowDimensions().width - 7 * sizes.target) / 2, 0, spacing.edge);
    const dayMoon = dayMoonOf(day);
    const shoreTides = shoreTidesOn(day, clock.zone);

    function chooseOnStrip(other: EpochDay): void {
        onChoose(other);
        holdStrip();
    }

    function step(by: number): void {
        onStep(by);
        showFigures();
    }

    function focusTitle(): void {
        moveFocusTo(titleRef);
    }

    function jumpTo(other: EpochDay): void {
        onChoose(other);
        showFigures();
        focusTitle();
    }

    return (
        <Sheet
            testID="day-card"
            label={`Moon and tide on ${spokenDayText(day)}`}
            isOpen={isOpen}
            scrollRef={scrollRef}
            preferredHeight={CARD_HEIGHT}
            contentMargin={margin}
            onShow={focusTitle}
            onRequestClose={onClose}
            onHidden={onHidden}
            onSwipe={step}
            onScroll={onScroll}
            header={
                <>
                    <DayPager
                        day={day}
                        clock={clock}
                        titleRef={titleRef}
                        onStep={step}
                        onClose={onClose}
                    />
                    <ChangeAnnouncer message={spokenDaySummary(day, dayMoon.moon, shoreTides)} />
                </>
            }
        >
            <View
                ref={topRef}
                testID="day-card-moon"
                style={{ marginBottom: slack, paddingHorizontal: spacing.edge - margin }}
            >
                <MoonSummary testID="day-card" moon={dayMoon.moon} hemisphere={hemisphere}>
                    <MoonNotes notes={moonNotes(day, dayMoon, clock)} />
                    <HemisphereLink hemisphere={hemisphere} onPress={onChangeLatitude} />
                </MoonSummary>
            </View>
            <View style={layout.card}>
                <TideSummary testID="day-card" moon={dayMoon.moon} />
                {/* Still below the screen's edge when the sheet starts to slide in. */}
                <Deferred>
                    <ShoreLine tides={shoreTides} />
                    <TideStrip
                        ref={stripRef}
                        day={day}
                        zone={clock.zone}
                        onChoose={chooseOnStrip}
                    />
                    <SpringTideList day={day} zone={clock.zone} onChoose={jumpTo} />
                </Deferred>
            </View>
            <Deferred>
                <PhaseList day={day} clock={clock} hemisphere={hemisphere} onChoose={jumpTo} />
                <Explanation
                    phaseName={dayMoon.moon.phaseName}
                    skyPercent={dayMoon.skyPercent}
                    scrollRef={scrollRef}
                />
            </Deferred>
        </Sheet>
    );
}
