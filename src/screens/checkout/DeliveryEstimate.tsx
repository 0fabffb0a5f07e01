import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../services/api/generatedApi';
import { DetailRow } from '../orders/DetailRow';

export function DeliveryEstimate({
  quote: { minDeliveryDays, maxDeliveryDays },
}: {
  quote: Quote;
}) {
  const { t } = useTranslation();
  return (
    <DetailRow
      icon={Truck}
      title={t('checkout.delivery.estimate', { minDeliveryDays, maxDeliveryDays })}
      description={t('checkout.delivery.duties')}
    />
  );
}
