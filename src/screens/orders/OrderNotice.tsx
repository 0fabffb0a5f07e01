import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { OrderSummary } from '../../services/api/generatedApi';
import { formatPrice } from '../../translations/format';
import { getDisplayStatus } from './orderStatus';

/** Says what has happened to the buyer's money, where the status alone does not. */
export function OrderNotice({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(order);
  if (status === 'confirming') {
    return (
      <Notice
        tone="warning"
        title={t('orders.notice.confirmingTitle')}
        message={t('orders.notice.confirmingMessage')}
      />
    );
  }
  if (status === 'payment_failed') {
    return (
      <Notice
        tone="error"
        title={t('orders.notice.failedTitle')}
        message={t('orders.notice.failedMessage')}
      />
    );
  }
  if (status === 'cancelled' && order.paymentPending) {
    return <Notice tone="information" title={t('orders.cancel.confirmingMessage')} />;
  }
  if (status === 'cancelled' && order.paymentRef) {
    const total = formatPrice(order.total, order.currency);
    return (
      <Notice
        tone={order.refundedAt ? 'success' : 'information'}
        title={t(order.refundedAt ? 'orders.notice.refunded' : 'orders.notice.refunding', {
          total,
        })}
        message={t('orders.notice.refundMessage')}
      />
    );
  }
  return null;
}
