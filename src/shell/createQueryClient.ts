import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '../overlays';
import type { Core } from '../startup/types';

/** Results live only while a screen shows them, and go stale only when the change signal says so. */
export const createQueryClient = ({ state }: Core): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: 0,
        staleTime: Infinity,
        networkMode: 'always',
        retry: false,
        // With nothing to show, the recovery screen takes over. Otherwise the screen stays, and any open form with it.
        throwOnError: (_error, query) => query.state.data === undefined,
      },
    },
    queryCache: new QueryCache({
      onError(_error, query) {
        if (query.state.data !== undefined) {
          showToast({ tone: 'error', message: state.getState().t('failures.read') });
        }
      },
    }),
  });
