import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

export type Routes = {
    Today: undefined;
    Calendar: undefined;
    Predict: { goesToLatitude: boolean } | undefined;
    Quiz: undefined;
};

export type ScreenProps<Name extends keyof Routes> = BottomTabScreenProps<Routes, Name>;
