import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme/tokens';
import type { Credit } from './credits';
import { formatLicense } from './licenses';

export function CreditRow({ credit, onPress }: { credit: Credit; onPress: () => void }) {
  return (
    <Touchable testID={`credits-row-${credit.id}`} onPress={onPress} style={styles.row}>
      {credit.thumbUrl ? <RemoteImage url={credit.thumbUrl} style={styles.thumbnail} /> : null}
      <View style={styles.text}>
        <Text weight="medium" numberOfLines={2}>
          {credit.title}
        </Text>
        {credit.author ? (
          <Text variant="caption" color={colors.textSecondary} numberOfLines={2}>
            {credit.author}
          </Text>
        ) : null}
        <Text variant="caption" color={colors.hint}>
          {formatLicense(credit.license)}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={20} color={colors.hint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  thumbnail: { width: 56, height: 56, borderRadius: radii.sm, backgroundColor: colors.tile },
  text: { flex: 1 },
});
