import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { moveFocusTo } from '@/services/focus';
import { styles } from './FocusOnArrival.styles';

interface FocusOnArrivalProps {
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Takes the focus when it appears, for views that replace the button that had it. */
export default function FocusOnArrival({ style, children }: FocusOnArrivalProps): ReactElement {
    const ref = useRef<View>(null);
    useEffect(() => moveFocusTo(ref.current), []);
    return (
        <View ref={ref} accessible tabIndex={-1} style={[styles.group, style]}>
            {children}
        </View>
    );
}
