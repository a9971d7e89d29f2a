/** Options of an infinite query whose page parameter is the page's index. */
export const createPageOptions = (pageSize: number) => ({
  initialPageParam: 0,
  getNextPageParam: (
    lastPage: unknown[],
    _pages: unknown,
    lastPageIndex: number
  ): number | undefined =>
    lastPage.length < pageSize ? undefined : lastPageIndex + 1,
})
