import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { moveFocusTo } from '@/services/focus';
import { styles } from './Quiz.styles';

interface FocusOnArrivalProps {
    style?: StyleProp<ViewStyle>;
    testID?: string;
    children: ReactNode;
}

/** Takes the focus when it appears, for views that replace the button that had it. */
export default function FocusOnArrival({
    style,
    testID,
    children,
}: FocusOnArrivalProps): ReactElement {
    const ref = useRef<View>(null);
    useEffect(() => moveFocusTo(ref), []);
    return (
        <View ref={ref} testID={testID} accessible tabIndex={-1} style={[styles.focusable, style]}>
            {children}
        </View>
    );
}
