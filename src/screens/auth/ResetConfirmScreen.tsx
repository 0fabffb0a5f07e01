import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { accountApi } from '../../services/api/accountApi';
import { accountRules, RESET_CODE_LENGTH } from './accountRules';
import { AuthForm } from './AuthForm';
import { PasswordField } from './CredentialFields';
import { useLeaveAuth } from './useLeaveAuth';

const schema = z.object({ code: accountRules.code, password: accountRules.newPassword });

export function ResetConfirmScreen({ route }: ScreenProps<'ResetConfirm'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const { leaveSignedIn } = useLeaveAuth();
  const [confirmReset] = accountApi.endpoints.confirmPasswordReset.useMutation();
  const [requestReset, { isLoading: isResending }] =
    accountApi.endpoints.requestPasswordReset.useMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const submission = useFormSubmit(form, async values =>
    leaveSignedIn(await confirmReset({ resetConfirmation: { email, ...values } }).unwrap()),
  );

  function resendCode(): void {
    requestReset({ resetRequest: { email } })
      .unwrap()
      .then(() => showToast(t('auth.resetConfirm.resent')), showError);
  }

  return (
    <AuthForm
      title={t('auth.resetConfirm.title')}
      message={t('auth.resetConfirm.message', { email })}
      submitLabel={t('auth.resetConfirm.submit')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.field.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        formatText={text => text.normalize('NFKC').replace(/\D/g, '').slice(0, RESET_CODE_LENGTH)}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.field.newPassword')}
        autoComplete="new-password"
        onSubmitEditing={submission.submitForm}
      />
      <Button
        variant="link"
        size="small"
        label={t('auth.resetConfirm.resend')}
        loading={isResending}
        onPress={resendCode}
      />
    </AuthForm>
  );
}
