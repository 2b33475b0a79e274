import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import EventList from '@/components/EventList/EventList';
import MomentFields from '@/components/MomentFields/MomentFields';
import Prediction from '@/components/Prediction/Prediction';
import Screen from '@/components/Screen/Screen';
import { useClock } from '@/hooks/useClock';
import { useFutureMoment } from '@/hooks/useFutureMoment';
import { moveFocusTo } from '@/services/focus';
import type { ScreenProps } from './routes';

export default function PredictScreen({ navigation, route }: ScreenProps<'Predict'>): ReactElement {
    const reading = useClock();
    const { instant, ...entry } = useFutureMoment(reading);
    const scrollRef = useRef<ScrollView>(null);
    const sliderRef = useRef<View>(null);
    const scrollCountRef = useRef(0);

    const goesToLatitude = route.params?.goesToLatitude;
    useEffect(() => {
        if (goesToLatitude) {
            scrollRef.current?.scrollTo({ y: 0, animated: false });
            moveFocusTo(sliderRef);
            navigation.setParams({ goesToLatitude: false });
        }
    }, [goesToLatitude, navigation]);

    return (
        <Screen
            title="Predict"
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
