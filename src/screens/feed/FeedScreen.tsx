import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function FeedScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Feed')} />
    </Screen>
  );
}
