import { useTranslation } from 'react-i18next';
import type { FormSubmission } from '../hooks/useFormSubmit';
import { Notice } from './Notice';

/** Shows why a form was not sent, with a retry unless the server refused it. */
export function SubmitError({
  submission: { formError, submitForm },
}: {
  submission: FormSubmission;
}) {
  const { t } = useTranslation();
  if (!formError) {
    return null;
  }
  const canRetry = formError.status === null || formError.status >= 500;
  return (
    <Notice
      tone="error"
      title={formError.message}
      action={canRetry ? { label: t('common.retry'), onPress: submitForm } : undefined}
    />
  );
}
