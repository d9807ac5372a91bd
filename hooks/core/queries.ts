import {
  keepPreviousData,
  type Query,
  QueryClient,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { Page } from '@/db/queries';
import type { DataTopic, ServiceContext } from '@/services/context';

import { useServiceContext } from './contexts';

const PAGE_SIZE = 50;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly DataTopic[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The data is local: it needs no network and changes only through `commitChange`.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the mounted queries that read `topics`, and drops the others so that no form opens on stale values. */
export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly DataTopic[],
): Promise<void> {
  const predicate = (query: Query) => query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // Invalidation alone reuses a first fetch that is in flight, which may have read before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** What a component needs in order to render a query. `data` is undefined until it has loaded. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

interface QueryIdentity {
  queryKey: QueryKey;
  topics: readonly DataTopic[];
}

/** While a changed `queryKey` loads, `data` keeps the previous result so that the layout does not shift. */
export function useServiceQuery<Data>({
  queryKey,
  topics,
  read,
}: QueryIdentity & { read(context: ServiceContext): Promise<Data> }) {
  const context = useServiceContext();
  return useQuery({
    queryKey,
    queryFn: () => read(context),
    meta: { topics },
    placeholderData: keepPreviousData,
  });
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  loadNextPage?(): void;
}

export function usePagedServiceQuery<Item>({
  queryKey,
  topics,
  read,
}: QueryIdentity & { read(context: ServiceContext, page: Page): Promise<Item[]> }): PagedQueryState<Item> {
  const context = useServiceContext();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(context, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    meta: { topics },
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flat(), [data]);
  return {
    data: items,
    isError,
    refetch,
    loadNextPage: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

/** Binds `service` to the context. Call the result from `useActionRunner` or `useEditorForm`, which show its errors. */
export function useServiceMutation<Arguments extends unknown[], Result>(
  service: (context: ServiceContext, ...args: Arguments) => Promise<Result>,
) {
  const context = useServiceContext();
  const { mutateAsync } = useMutation({ mutationFn: (args: Arguments) => service(context, ...args) });
  return useCallback((...args: Arguments) => mutateAsync(args), [mutateAsync]);
}
