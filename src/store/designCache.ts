import type { DesignPage, DesignSummary, LikeState } from '../services/api/generatedApi';
import { socialApi } from '../services/api/socialApi';
import type { AppThunk, RootState } from './store';

const { endpoints, util } = socialApi;

export const selectFeedQuery = endpoints.getFeedPages.select();

/** Finds a design in the feed or another loaded list. */
export function selectListedDesign(state: RootState, designId: string): DesignSummary | undefined {
  const listQueries = util
    .selectCachedArgsForQuery(state, 'getDesignPages')
    .map(filter => endpoints.getDesignPages.select(filter)(state));
  return [selectFeedQuery(state), ...listQueries]
    .flatMap(query => query.data?.pages ?? [])
    .flatMap(page => page.items)
    .find(design => design.id === designId);
}

/** Applies `updatePage` to every loaded page of the feed and of the other lists of designs. */
function updateDesignPages(updatePage: (page: DesignPage) => void): AppThunk<void> {
  return (dispatch, getState) => {
    const updatePages = ({ pages }: { pages: DesignPage[] }) => pages.forEach(updatePage);
    dispatch(util.updateQueryData('getFeedPages', undefined, updatePages));
    for (const filter of util.selectCachedArgsForQuery(getState(), 'getDesignPages')) {
      dispatch(util.updateQueryData('getDesignPages', filter, updatePages));
    }
  };
}

/** Writes the server's like state to every cached copy of a design. */
export function cacheLikeState(designId: string, { liked, likeCount }: LikeState): AppThunk<void> {
  const updateDesign = (design: DesignSummary) => void Object.assign(design, { liked, likeCount });
  return dispatch => {
    dispatch(util.updateQueryData('getDesign', { designId }, updateDesign));
    dispatch(
      updateDesignPages(page =>
        page.items.filter(({ id }) => id === designId).forEach(updateDesign),
      ),
    );
  };
}

export function removeListedDesigns(isRemoved: (design: DesignSummary) => boolean): AppThunk<void> {
  return updateDesignPages(page => {
    page.items = page.items.filter(design => !isRemoved(design));
  });
}
