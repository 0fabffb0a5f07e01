/** RTK Query reads a null page parameter as "no more pages", so the first cursor is empty. */
export const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function getPageRequest(url: string, cursor: string, filter?: object) {
  return { url, params: { ...filter, cursor: cursor || undefined } };
}
