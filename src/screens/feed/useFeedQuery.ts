import { useEffect, useState } from 'react';
import { socialApi } from '../../services/api/socialApi';
import { useDeviceServices } from '../../services/device/deviceServices';
import { restoreFeed } from '../../store/feedStorage';
import { useAppDispatch } from '../../store/hooks';

/** The feed, which starts with the pages stored on the phone and then reloads them. */
export function useFeedQuery() {
  const dispatch = useAppDispatch();
  const services = useDeviceServices();
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void dispatch(restoreFeed())
      .catch((error: Error) => services.recordError(error))
      .then(() => setIsRestored(true));
  }, [dispatch, services]);

  return socialApi.endpoints.getFeedPages.useInfiniteQuery(undefined, {
    skip: !isRestored,
    refetchOnMountOrArgChange: true,
  });
}
