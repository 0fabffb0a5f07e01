import Package from 'lucide-react-native/icons/package';
import Repeat from 'lucide-react-native/icons/repeat-2';
import Shirt from 'lucide-react-native/icons/shirt';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormLayout } from '../../components/FormLayout';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { accountApi } from '../../services/api/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/sessionThunks';
import { colors, radii, spacing } from '../../theme/tokens';

const CONSEQUENCES = [
  { name: 'profile', icon: UserRound },
  { name: 'designs', icon: Shirt },
  { name: 'remixes', icon: Repeat },
  { name: 'orders', icon: Package },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const { showToast, showError } = useToast();
  const [requestDeletion, { isLoading }] = accountApi.endpoints.deleteAccount.useMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccount(): Promise<void> {
    await requestDeletion().unwrap();
    navigation.reset({ routes: [{ name: 'Welcome' }] });
    await dispatch(endSession({ deleteDrafts: true }));
    showToast(t('settings.deletion.done'));
  }

  const deleteButton = (
    <Button
      variant="destructive"
      label={t('settings.deletion.action')}
      onPress={() => requireSignIn(() => setIsConfirming(true))}
    />
  );
  return (
    <Screen>
      <Header title={t('settings.deletion.title')} />
      <FormLayout footer={deleteButton} paddingHorizontal={spacing.xl}>
        <Text role="heading" variant="title" style={styles.heading}>
          {t('settings.deletion.heading')}
        </Text>
        {CONSEQUENCES.map(({ name, icon }) => (
          <View key={name} style={styles.row}>
            <View style={styles.iconCircle}>
              <Icon glyph={icon} />
            </View>
            <View style={styles.text}>
              <Text variant="subheading">{t(`settings.deletion.${name}.title`)}</Text>
              <Text variant="small" color={colors.hint}>
                {t(`settings.deletion.${name}.message`)}
              </Text>
            </View>
          </View>
        ))}
      </FormLayout>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage')}
        confirmLabel={t('settings.deletion.confirm')}
        loading={isLoading}
        onConfirm={() => void deleteAccount().catch(showError)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  iconCircle: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.tile },
  text: { flex: 1 },
});
