import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { Skia, type SkSurface } from '@shopify/react-native-skia';
import { BackHandler, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { HapticKind } from '../deviceServices';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

// By default NetInfo polls a Google server on iOS for `isInternetReachable`, which is not used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function createSkiaSurface(width: number, height: number): SkSurface | null {
  return Skia.Surface.MakeOffscreen(width, height);
}

export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}

export function playHaptic(kind: HapticKind): void {
  trigger(HAPTIC_TYPES[kind]);
}

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  // `isConnected` is also false for a connection of unknown type, on which requests may succeed.
  return NetInfo.addEventListener(state => listener(state.type !== NetInfoStateType.none));
}

export function interceptBackButton(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
