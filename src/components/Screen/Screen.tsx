import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, typography } from '@/tokens';
import { styles } from './Screen.styles';

interface ScreenProps {
    /** Or a whole header of the screen's own. */
    title: string | ReactElement;
    /** Buttons at the right of the title. */
    actions?: ReactNode;
    /** With no control inside to move to, a keyboard needs to reach the scrolling area itself. */
    hasNoControls?: boolean;
    /** The children take none, though they still scroll. */
    takesNoTouch?: boolean;
    /** For the view that scrolls the children. */
    scrolling?: ScrollViewProps & { ref: Ref<ScrollView> };
    children: ReactNode;
}

export default function Screen({
    title,
    actions,
    hasNoControls,
    takesNoTouch,
    scrolling,
    children,
}: ScreenProps): ReactElement {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View
            role="main"
            style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
            <View style={[layout.column, styles.header]}>
                {typeof title === 'string' ? (
                    <>
                        <Text
                            role="heading"
                            aria-level={1}
                            style={[typography.title, styles.title]}
                        >
                            {title}
                        </Text>
                        {actions}
                    </>
                ) : (
                    title
                )}
            </View>
            <ScrollView
                {...scrolling}
                tabIndex={hasNoControls ? 0 : undefined}
                contentContainerStyle={[
                    layout.column,
                    styles.content,
                    takesNoTouch && styles.inert,
                ]}
            >
                {children}
            </ScrollView>
        </View>
    );
}
