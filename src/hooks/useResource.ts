import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useLoadState, type LoadOptions, type LoadState } from './useLoadState';

export interface Resource<Data> extends LoadState {
  data: Data | undefined;
}

/** Loads one record. `queryKey` starts with the resource name and holds every input of `load`. */
export function useResource<Data>(
  queryKey: QueryKey,
  load: () => Promise<Data>,
  { enabled }: LoadOptions = {},
): Resource<Data> {
  const query = useQuery({
    queryKey,
    queryFn: () => load(),
    enabled,
  });
  return { ...useLoadState(queryKey, query), data: query.data };
}
