/** What a screen needs of a react-query result. */
export interface Query<T> {
  data: T | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** One query with the `data` that was made from several. It fails and retries with them. */
export const joinQueries = <T>(
  data: T | undefined,
  parts: readonly Query<unknown>[],
): Query<T> => ({
  data,
  isError: parts.some((part) => part.isError),
  refetch: () => Promise.all(parts.map((part) => part.refetch())),
});
