import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { KeyboardEvent, ReactElement } from 'react';
import { Platform } from 'react-native';
import Tappable from '@/components/Button/Tappable';
import { styles } from './Tabs.styles';

// In a browser Pressable answers Enter whatever its role, but Space only as a button.
const KEYBOARD = Platform.select<object>({
    web: {
        onKeyDown: (event: KeyboardEvent<HTMLElement>) =>
            event.key === ' ' && event.currentTarget.click(),
    },
});

/** The library's own button shows no press on iOS, and in a browser links to a page that is not there. */
export default function TabButton(tab: BottomTabBarButtonProps): ReactElement {
    return (
        <Tappable
            {...KEYBOARD}
            role={tab.role}
            aria-label={tab['aria-label']}
            aria-selected={tab['aria-selected']}
            accessibilityLargeContentTitle={tab.accessibilityLargeContentTitle}
            accessibilityShowsLargeContentViewer
            onPress={tab.onPress}
            style={[tab.style, styles.button]}
        >
            {tab.children}
        </Tappable>
    );
}
