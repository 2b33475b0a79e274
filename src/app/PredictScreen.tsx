import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import EventList from '@/components/EventList/EventList';
import MomentFields from '@/components/MomentFields/MomentFields';
import Prediction from '@/components/Prediction/Prediction';
import Screen from '@/components/Screen/Screen';
import { useClock } from '@/hooks/useClock';
import { useFutureMoment } from '@/hooks/useFutureMoment';
import { moveFocusTo } from '@/services/focus';
import { scrollTo } from '@/services/scrolling';
import type { ScreenProps } from './routes';

/** A second or third tap on the card's Change link would land on Predict's controls. */
const ARRIVAL_MS = 500;

export default function PredictScreen({ navigation, route }: ScreenProps<'Predict'>): ReactElement {
    const reading = useClock();
    const { instant, ...entry } = useFutureMoment(reading);
    const scrollRef = useRef<ScrollView>(null);
    const sliderRef = useRef<View>(null);
    const scrollCountRef = useRef(0);

    const goesToLatitude = route.params?.goesToLatitude;
    useEffect(() => {
        if (goesToLatitude) {
            scrollTo(scrollRef, 0);
            moveFocusTo(sliderRef);
            const settle = (): void => navigation.setParams({ goesToLatitude: false });
            const timer = setTimeout(settle, ARRIVAL_MS);
            return () => clearTimeout(timer);
        }
    }, [goesToLatitude, navigation]);

    return (
        <Screen
            title="Predict"
            takesNoTouch={goesToLatitude}
            scrolling={{
                ref: scrollRef,
                onScrollBeginDrag: () => void (scrollCountRef.current += 1),
            }}
        >
            <MomentFields {...entry} reading={reading} />
            <Prediction instant={instant} sliderRef={sliderRef} scrollCountRef={scrollCountRef} />
            <EventList after={instant} />
        </Screen>
    );
}
