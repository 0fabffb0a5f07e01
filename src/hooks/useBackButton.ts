import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../services/device/deviceServices';

/** While `isEnabled`, Android back calls `onPress`. The hook that was enabled last has priority. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const services = useDeviceServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? services.interceptBackButton(() => handlePress()) : undefined),
    [services, isEnabled],
  );
}
