import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInAccount } from '../../store/sessionSlice';
import { colors, radii, spacing } from '../../theme/tokens';
import { ContactSheet } from './ContactSheet';
import { useSignOut } from './useSignOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const account = useAppSelector(selectSignedInAccount);
  const signOut = useSignOut();
  const paddingBottom = useBottomPadding();
  const [isContactOpen, setIsContactOpen] = useState(false);
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <SettingsGroup title={t('settings.account')}>
          {account ? (
            <>
              <ListRow
                icon={UserRound}
                label={t('settings.profile.title')}
                description={account.email ?? account.displayName}
                onPress={() => navigation.navigate('EditProfile')}
              />
              <ListRow
                icon={Ban}
                label={t('settings.blockedUsers')}
                onPress={() => navigation.navigate('BlockedUsers')}
              />
            </>
          ) : (
            <ListRow
              icon={LogIn}
              label={t('common.signIn')}
              onPress={() => navigation.navigate('Welcome')}
            />
          )}
        </SettingsGroup>
        <SettingsGroup title={t('settings.about')}>
          <ListRow
            icon={Mail}
            label={t('settings.contact.title')}
            onPress={() => setIsContactOpen(true)}
          />
          <ListRow
            icon={FileText}
            label={t('legal.terms.title')}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow
            icon={ShieldCheck}
            label={t('legal.privacy.title')}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <ListRow
            icon={HeartHandshake}
            label={t('settings.credits')}
            onPress={() => navigation.navigate('Credits')}
          />
        </SettingsGroup>
        {account && (
          <View style={styles.card}>
            <ListRow
              icon={LogOut}
              label={t('settings.signOut')}
              trailing={null}
              onPress={() => void signOut()}
            />
            <ListRow
              icon={Trash}
              label={t('settings.deletion.title')}
              destructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </View>
        )}
      </ScrollView>
      <ContactSheet visible={isContactOpen} onClose={() => setIsContactOpen(false)} />
    </Screen>
  );
}

function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
  group: { gap: spacing.sm },
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.lg,
  },
});
