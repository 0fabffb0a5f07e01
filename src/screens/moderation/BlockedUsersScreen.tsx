import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { socialApi } from '../../services/api/socialApi';
import { UserList } from '../profile/UserList';
import { UnblockButton } from './UnblockButton';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = socialApi.endpoints.getBlockedPages.useInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen>
      <Header title={t('moderation.blockedUsers.title')} />
      <UserList
        query={query}
        ActionButton={UnblockButton}
        emptyState={
          <EmptyState
            icon={Ban}
            title={t('moderation.blockedUsers.emptyTitle')}
            message={t('moderation.blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
