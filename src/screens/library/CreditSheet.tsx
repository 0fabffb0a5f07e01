import ExternalLink from 'lucide-react-native/icons/external-link';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/useToast';
import { colors, spacing } from '../../theme/tokens';
import type { Credit } from './credits';
import { formatLicense, getLicenseUrl } from './licenses';

interface CreditSheetProps {
  credit: Credit;
  visible: boolean;
  onClose: () => void;
}

export function CreditSheet({ credit, ...props }: CreditSheetProps) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { title, author, license, source = '' } = credit;
  const licenseUrl = getLicenseUrl(license);
  const isSourceUrl = /^https?:\/\/\S+$/.test(source);
  const openUrl = (url: string) => void Linking.openURL(url).catch(showError);

  return (
    <Sheet title={title} {...props}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.details}>
          {author ? <Text color={colors.textSecondary}>{author}</Text> : null}
          <Text variant="small" color={colors.hint}>
            {formatLicense(license)}
          </Text>
          {source && !isSourceUrl ? (
            <Text variant="small" color={colors.hint}>
              {t('library.credits.source', { source })}
            </Text>
          ) : null}
        </View>
        {isSourceUrl && (
          <ListRow
            role="link"
            icon={ExternalLink}
            label={t('library.credits.viewSource')}
            trailing={null}
            onPress={() => openUrl(source)}
          />
        )}
        {licenseUrl ? (
          <ListRow
            role="link"
            icon={ScrollText}
            label={t('library.credits.readLicense')}
            trailing={null}
            onPress={() => openUrl(licenseUrl)}
          />
        ) : null}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  details: { gap: spacing.xs, paddingBottom: spacing.sm },
});
