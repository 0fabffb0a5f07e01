import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { useToast } from '../../hooks/useToast';
import { accountApi } from '../../services/api/accountApi';
import { useDeviceServices } from '../../services/device/deviceServices';
import { sizes, spacing } from '../../theme/tokens';

export function ContactSheet(props: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.contact.title')} {...props}>
      <View style={styles.content}>
        <ContactActions />
      </View>
    </Sheet>
  );
}

function ContactActions() {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { showToast, showError } = useToast();
  const {
    data: appConfig,
    error,
    refetch,
    isFetching,
  } = accountApi.endpoints.getAppConfig.useQuery();
  if (!appConfig) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} retrying={isFetching} />
    ) : (
      <Skeleton style={styles.skeleton} />
    );
  }
  const address = appConfig.contactEmail;
  const openMailApp = () =>
    Linking.openURL(`mailto:${address}`).catch(() =>
      showToast(t('settings.contact.noMailApp'), 'error'),
    );
  const copyAddress = () =>
    sharing.copyText(address).then(() => showToast(t('settings.contact.copied')), showError);
  return (
    <>
      <ListRow
        icon={Mail}
        label={t('settings.contact.write')}
        description={address}
        trailing={null}
        onPress={openMailApp}
      />
      <ListRow
        icon={Copy}
        label={t('settings.contact.copy')}
        trailing={null}
        onPress={copyAddress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  skeleton: { height: 2 * sizes.button },
});
