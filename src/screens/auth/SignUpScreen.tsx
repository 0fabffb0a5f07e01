import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../components/FormTextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/types';
import { accountApi } from '../../services/api/accountApi';
import { accountRules } from './accountRules';
import { AuthForm } from './AuthForm';
import { EmailField, PasswordField } from './CredentialFields';
import { useLeaveAuth } from './useLeaveAuth';

const schema = z.object({
  displayName: accountRules.displayName,
  email: accountRules.email,
  password: accountRules.newPassword,
});

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const { leaveSignedIn } = useLeaveAuth();
  const [signUp] = accountApi.endpoints.signUp.useMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  const submission = useFormSubmit(form, async signUpRequest =>
    leaveSignedIn(await signUp({ signUpRequest }).unwrap()),
  );
  return (
    <AuthForm
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      submitLabel={t('auth.signUp.submit')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.field.displayName')}
        hint={t('auth.field.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        testID="auth-input-name"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.field.password')}
        autoComplete="new-password"
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}
