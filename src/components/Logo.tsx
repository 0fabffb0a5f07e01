import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import logoPaths from '../assets/logoPaths.json';
import { colors } from '../theme/tokens';

const VIEW_BOX = { width: 257, height: 64 };

export function Logo({ height }: { height: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg
        width={(height * VIEW_BOX.width) / VIEW_BOX.height}
        height={height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path d={logoPaths.drop} fill={colors.text} />
        <Path
          d={logoPaths.shirt}
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
        <Path d={logoPaths.wordmark} fill={colors.text} />
      </Svg>
    </View>
  );
}
