import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/types';
import { accountApi } from '../../services/api/accountApi';
import { accountRules } from './accountRules';
import { AuthForm } from './AuthForm';
import { EmailField } from './CredentialFields';

const schema = z.object({ email: accountRules.email });

export function ResetRequestScreen({ navigation, route }: ScreenProps<'ResetRequest'>) {
  const { t } = useTranslation();
  const [requestReset] = accountApi.endpoints.requestPasswordReset.useMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: route.params.email },
  });
  const submission = useFormSubmit(form, async resetRequest => {
    await requestReset({ resetRequest }).unwrap();
    navigation.navigate('ResetConfirm', resetRequest);
  });
  return (
    <AuthForm
      title={t('auth.resetRequest.title')}
      message={t('auth.resetRequest.message')}
      submitLabel={t('auth.resetRequest.submit')}
      submission={submission}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}
