import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SideToggle } from '../../components/SideToggle';
import { Text } from '../../components/Text';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { ScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme/tokens';
import { DesignPlaceholder } from './DesignPlaceholder';
import { useDesign } from './useDesign';
import { ZoomablePreview } from './ZoomablePreview';

export function DesignZoomScreen({ route }: ScreenProps<'DesignZoom'>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const result = useDesign(route.params.designId);
  const [sideName, setSideName] = useState(route.params.sideName);
  return (
    <Screen style={result.summary && styles.screen}>
      <Header leading="close" title={result.summary?.title} />
      {result.summary ? (
        <>
          <ZoomablePreview design={result.summary} sideName={sideName} />
          <View style={[styles.controls, { paddingBottom }]}>
            <SideToggle value={sideName} onChange={setSideName} style={styles.toggle} />
            <Text variant="caption" color={colors.hint} align="center">
              {t('design.zoom.hint')}
            </Text>
          </View>
        </>
      ) : (
        <DesignPlaceholder result={result} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.tile },
  controls: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  toggle: { backgroundColor: colors.chip },
});
