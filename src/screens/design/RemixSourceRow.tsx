import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MockupTile } from '../../components/MockupTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePushScreen } from '../../hooks/usePushScreen';
import type { DesignSummary } from '../../services/api/generatedApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

/** `source` is null if it was deleted or the user may no longer see it. */
export function RemixSourceRow({ source }: { source: DesignSummary | null }) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  if (!source) {
    return (
      <View accessible style={styles.row}>
        <View style={[styles.thumbnail, styles.missingThumbnail]}>
          <Icon glyph={Repeat2} size={20} color={colors.hint} />
        </View>
        <SourceDescription>{t('design.remix.sourceUnavailable')}</SourceDescription>
      </View>
    );
  }
  return (
    <Touchable
      testID="design-row-source"
      onPress={() => pushScreen('DesignDetail', { designId: source.id })}
      style={styles.row}
    >
      <MockupTile url={source.thumbUrl} zoom={0.9} style={styles.thumbnail} />
      <SourceDescription>
        <Text variant="small" weight="semiBold">
          {source.title}
        </Text>{' '}
        {t('design.byline', { name: source.owner.displayName })}
      </SourceDescription>
      <Icon glyph={ChevronRight} size={20} />
    </Touchable>
  );
}

function SourceDescription({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <View style={styles.description}>
      <Text variant="caption" color={colors.hint}>
        {t('design.remix.source')}
      </Text>
      <Text variant="small" numberOfLines={2}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.touchTarget, aspectRatio: 1, borderRadius: radii.sm },
  missingThumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tile,
  },
  description: { flex: 1 },
});
