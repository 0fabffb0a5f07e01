import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { GuestPrompt } from '../../components/GuestPrompt';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInAccount } from '../../store/sessionSlice';
import { OrderList } from './OrderList';

export function OrdersScreen() {
  const { t } = useTranslation();
  const account = useAppSelector(selectSignedInAccount);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Orders')} />
      {account ? (
        <OrderList key={account.id} />
      ) : (
        <GuestPrompt
          icon={Package}
          title={t('orders.guest.title')}
          message={t('orders.guest.message')}
        />
      )}
    </Screen>
  );
}
