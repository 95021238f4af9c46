import { QueryClientProvider } from '@tanstack/react-query';
import { type FC, type PropsWithChildren, useEffect, useState } from 'react';
import { CoreContext, STORED_DATA_KEY } from '../hooks';
import type { Core } from '../startup/types';
import { createQueryClient } from './createQueryClient';
import { useResume } from './useResume';

interface Props extends PropsWithChildren {
  core: Core;
}

/** Gives screens the core, and has them read again after every commit. */
const RunningCore: FC<Props> = ({ core, children }) => {
  const [queries] = useState(() => createQueryClient(core));
  useResume(core);
  useEffect(
    () =>
      core.changes.subscribe((cause) => cause === 'data' && queries.invalidateQueries({ queryKey: [STORED_DATA_KEY] })),
    [core, queries],
  );

  return (
    <CoreContext value={core}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </CoreContext>
  );
};

export default RunningCore;
