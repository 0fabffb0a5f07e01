import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function PaymentsUnavailableNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('checkout.paymentsUnavailable.title')}
      message={t('checkout.paymentsUnavailable.message')}
    />
  );
}
