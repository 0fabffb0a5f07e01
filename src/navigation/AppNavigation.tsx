import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { OverlayHost } from '../components/OverlayHost';
import { useDeviceServices } from '../services/device/deviceServices';
import { colors } from '../theme/tokens';
import { RootNavigator } from './RootNavigator';
import type { StackParamList } from './types';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.screen } };

export function AppNavigation() {
  const { apiUrl } = useDeviceServices();
  const linking = useMemo<LinkingOptions<StackParamList>>(
    () => ({
      prefixes: ['inkloom://', apiUrl],
      // The default discards the link if a busy cold start takes more than 150 ms to return it.
      getInitialURL: () => Linking.getInitialURL(),
      config: {
        initialRouteName: 'Tabs',
        screens: {
          Tabs: {
            screens: { Feed: 'feed', Create: 'create', Orders: 'orders', Profile: 'profile' },
          },
          DesignDetail: 'd/:designId',
        },
      },
    }),
    [apiUrl],
  );
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <RootNavigator />
      </OverlayHost>
    </NavigationContainer>
  );
}
