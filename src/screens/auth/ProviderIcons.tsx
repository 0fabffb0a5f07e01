import Svg, { Path } from 'react-native-svg';
import providerPaths from '../../assets/providerPaths.json';
import type { IconGlyph } from '../../components/Icon';
import type { ProviderName } from './useSocialSignIn';

function createProviderIcon(path: string): IconGlyph {
  return function ProviderIcon({ size, color }) {
    return (
      <Svg width={size} height={size} viewBox="-1 -1 26 26">
        <Path d={path} fill={color} />
      </Svg>
    );
  };
}

/** The outlines are from Simple Icons (CC0). */
export const PROVIDER_ICONS: Record<ProviderName, IconGlyph> = {
  apple: createProviderIcon(providerPaths.apple),
  google: createProviderIcon(providerPaths.google),
};
