import { useNavigationState } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { Trans, useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import welcomeShirts from '../../assets/images/welcome-shirts.webp';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { ScreenProps } from '../../navigation/types';
import { accountApi } from '../../services/api/accountApi';
import { colors, spacing } from '../../theme/tokens';
import { PROVIDER_ICONS } from './ProviderIcons';
import { useLeaveAuth } from './useLeaveAuth';
import { useSocialSignIn } from './useSocialSignIn';

/** In points. A shorter screen needs less spacing to show everything without scrolling. */
const MIN_REGULAR_HEIGHT = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
  const { data: appConfig } = accountApi.endpoints.getAppConfig.useQuery();
  const { leaveAsGuest } = useLeaveAuth();
  const { signInWith, pendingProvider } = useSocialSignIn();
  // Above another screen, Welcome interrupts an action that needs an account.
  const textKey = useNavigationState(state =>
    state.routes[0]?.name === 'Welcome' ? 'auth.welcome' : 'auth.prompt',
  );

  const renderLegalLink = (document: 'terms' | 'privacy') => (
    <Text
      role="link"
      variant="caption"
      color={colors.hint}
      onPress={() => navigation.navigate('Legal', { document })}
      style={styles.link}
    />
  );

  return (
    <Screen>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, isCompact && styles.compact, { paddingBottom }]}
      >
        <Logo height={38} />
        <View aria-hidden style={styles.hero}>
          <Image source={welcomeShirts} resizeMode="contain" style={styles.heroImage} />
        </View>
        <View style={styles.section}>
          <Text role="heading" variant="display" align="center">
            {t(`${textKey}.title`)}
          </Text>
          <Text color={colors.hint} align="center">
            {t(`${textKey}.message`)}
          </Text>
        </View>
        <View style={[styles.section, styles.actions, isCompact && styles.compact]}>
          {appConfig?.signInProviders.map(provider => (
            <Button
              key={provider}
              variant={provider === 'apple' ? 'filled' : 'outline'}
              icon={PROVIDER_ICONS[provider]}
              label={t(`auth.welcome.${provider}`)}
              loading={pendingProvider === provider}
              disabled={pendingProvider !== null}
              onPress={() => void signInWith(provider)}
            />
          ))}
          <Button
            variant={appConfig?.signInProviders.includes('apple') ? 'outline' : 'filled'}
            icon={Mail}
            label={t('auth.welcome.email')}
            testID="auth-button-email"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="text"
            size="small"
            label={t(`${textKey}.guest`)}
            testID="auth-button-guest"
            onPress={leaveAsGuest}
          />
          <Text variant="caption" color={colors.hint} align="center" style={styles.agreement}>
            <Trans
              i18nKey="auth.welcome.agreement"
              components={{ terms: renderLegalLink('terms'), privacy: renderLegalLink('privacy') }}
            />
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', gap: spacing.md, paddingTop: spacing.lg },
  hero: { flexGrow: 1, minHeight: 112, alignSelf: 'stretch', overflow: 'hidden' },
  // On a tall screen the outer shirts extend past its edges.
  heroImage: { position: 'absolute', left: '-20%', width: '140%', height: '100%' },
  section: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.xl },
  actions: { gap: spacing.md, paddingTop: spacing.md },
  compact: { gap: spacing.sm, paddingTop: spacing.xs },
  agreement: { marginHorizontal: -spacing.lg },
  link: { textDecorationLine: 'underline' },
});
