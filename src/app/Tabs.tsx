import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import Icon from '@/components/Icon/Icon';
import { colors, sizes } from '@/tokens';
import CalendarScreen from './CalendarScreen';
import PredictScreen from './PredictScreen';
import QuizScreen from './QuizScreen';
import type { Routes } from './routes';
import TabButton from './TabButton';
import { styles } from './Tabs.styles';
import TodayScreen from './TodayScreen';

const TABS = [
    { name: 'Today', icon: 'moon', screen: TodayScreen },
    { name: 'Calendar', icon: 'calendar', screen: CalendarScreen },
    { name: 'Predict', icon: 'telescope', screen: PredictScreen },
    { name: 'Quiz', icon: 'school', screen: QuizScreen },
] as const;

const THEME: Theme = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.screen, card: colors.raised },
};

// On by default only on phones. Without it a browser's Tab key walks through the hidden tabs.
if (Platform.OS === 'web') {
    enableScreens();
}

const Tab = createBottomTabNavigator<Routes>();

export default function Tabs(): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <NavigationContainer
            theme={THEME}
            direction="ltr"
            documentTitle={{
                formatter: (_options, route) => `${route?.name} · Lunar Tide Almanac`,
            }}
        >
            <Tab.Navigator
                tabBar={(props) => (
                    <View role="navigation">
                        <BottomTabBar {...props} />
                    </View>
                )}
                screenOptions={{
                    headerShown: false,
                    tabBarButton: (props) => <TabButton {...props} />,
                    tabBarActiveTintColor: colors.accentText,
                    tabBarInactiveTintColor: colors.secondaryText,
                    tabBarLabelPosition: 'below-icon',
                    tabBarLabelStyle: styles.label,
                    tabBarItemStyle: styles.item,
                    // A fixed height has to include the inset.
                    tabBarStyle: [styles.bar, { height: sizes.tabBar + bottom }],
                }}
            >
                {TABS.map(({ name, icon, screen }) => (
                    <Tab.Screen
                        key={name}
                        name={name}
                        component={screen as ComponentType}
                        options={{
                            tabBarAccessibilityLabel: name,
                            tabBarIcon: ({ focused, color }) => (
                                <Icon
                                    name={focused ? icon : `${icon}-outline`}
                                    color={color}
                                    size={24}
                                />
                            ),
                        }}
                    />
                ))}
            </Tab.Navigator>
        </NavigationContainer>
    );
}
