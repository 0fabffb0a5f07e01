import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ScreenProps, StackParamList } from './types';

/** The screens of one feature, by route name. */
export type RouteTable<ParamList> = {
  [Name in keyof ParamList & keyof StackParamList]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** For a screen with a Close button. A native modal would cover the sheets, dialogs and toasts. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
