import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/types';
import { accountApi } from '../../services/api/accountApi';
import { colors, spacing } from '../../theme/tokens';
import { accountRules } from './accountRules';
import { AuthForm } from './AuthForm';
import { EmailField, PasswordField } from './CredentialFields';
import { useLeaveAuth } from './useLeaveAuth';

const schema = z.object({ email: accountRules.email, password: accountRules.password });

/** On a shorter screen the divider would push the sign-up button out of view. */
const MIN_DIVIDER_SCREEN_HEIGHT = 700;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const { leaveSignedIn } = useLeaveAuth();
  const [signIn] = accountApi.endpoints.signIn.useMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useFormSubmit(form, async signInRequest =>
    leaveSignedIn(await signIn({ signInRequest }).unwrap()),
  );
  return (
    <AuthForm
      title={t('auth.signIn.title')}
      message={t('auth.signIn.message')}
      submitLabel={t('common.signIn')}
      submission={submission}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.field.password')}
        autoComplete="current-password"
        onSubmitEditing={submission.submitForm}
      />
      <Button
        variant="link"
        size="small"
        label={t('auth.signIn.forgot')}
        onPress={() => navigation.navigate('ResetRequest', { email: form.getValues('email') })}
        style={styles.forgotButton}
      />
      {height >= MIN_DIVIDER_SCREEN_HEIGHT && (
        <>
          <Divider />
          <Text variant="small" color={colors.hint} align="center">
            {t('auth.signIn.newUser')}
          </Text>
        </>
      )}
      <Button
        variant="tonal"
        label={t('auth.signIn.createAccount')}
        testID="auth-button-signup"
        onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
      />
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  forgotButton: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
