import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Sql } from '../database/types';
import { useCore } from './useCore';

export const STORED_DATA_KEY = 'stored';

/**
 * Reads from the database, and again after every commit. `key` holds a name and all that `read` depends on. The result
 * is undefined at first, and stays that of the previous key while a new one is read.
 */
export function useStoredData<Data>(key: readonly unknown[], read: (sql: Sql) => Promise<Data>): Data | undefined {
  const { database } = useCore();
  return useQuery({
    queryKey: [STORED_DATA_KEY, ...key],
    queryFn: () => database.read(read),
    placeholderData: keepPreviousData,
  }).data;
}
