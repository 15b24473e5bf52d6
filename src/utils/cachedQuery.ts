interface QuerySnapshot<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
}

/** Returns `query` showing `data`. Its refetch and its error stay those of the request. */
export function replaceQueryData<Query extends { data: unknown }>(
  query: Query,
  data: Query['data'],
): Query {
  return { ...query, data };
}

/** The newer of a query's own result and a copy of it that another query carries. */
export function pickNewerData<Data>(
  query: QuerySnapshot<Data>,
  copy: QuerySnapshot<Data>,
): Data | undefined {
  return copy.dataUpdatedAt > query.dataUpdatedAt ? (copy.data ?? query.data) : query.data;
}
