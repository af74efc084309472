/** Presents `queries` as one query, whose data is `combine(...data)` once all of them have data. */
export function combineQueries(queries, combine) {
  const results = queries.map((query) => query.data);
  const failedQueries = queries.filter((query) => query.isError);
  return {
    data: results.includes(undefined) ? undefined : combine(...results),
    isError: failedQueries.length > 0,
    error: failedQueries[0]?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(failedQueries.map((query) => query.refetch())),
  };
}
