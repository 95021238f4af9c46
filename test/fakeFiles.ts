import type { Files } from '../src/services/files';

export const createFakeFiles = (): Files => ({
  pick: async () => null,
  share: async () => true,
  save: async () => true,
});
