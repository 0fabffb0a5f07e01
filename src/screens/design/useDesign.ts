import { toApiError } from '../../services/api/apiError';
import { designApi } from '../../services/api/designApi';
import { selectListedDesign } from '../../store/designCache';
import { useAppSelector } from '../../store/hooks';

/** A link with a malformed id gets 422. */
const UNAVAILABLE_STATUSES: (number | null)[] = [404, 422];

/** Until `detail` arrives, and offline, `summary` is the copy in a loaded list. */
export function useDesign(designId: string) {
  const query = designApi.endpoints.getDesign.useQuery(
    { designId },
    { refetchOnMountOrArgChange: true },
  );
  const summary = useAppSelector(state => query.currentData ?? selectListedDesign(state, designId));
  const isUnavailable = UNAVAILABLE_STATUSES.includes(toApiError(query.error).status);
  return {
    query,
    isUnavailable,
    summary: isUnavailable ? undefined : summary,
    detail: isUnavailable ? undefined : query.currentData,
  };
}

export type DesignResult = ReturnType<typeof useDesign>;
