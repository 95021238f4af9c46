import { type FC, type PropsWithChildren, useCallback, useEffect, useState } from 'react';
import { Screen } from '../components';
import { NewerDatabaseError } from '../database/openDatabase';
import { createTranslator } from '../i18n/createTranslator';
import type { Translate } from '../i18n/translations';
import CouldNotOpenScreen from '../screens/CouldNotOpenScreen';
import type { Services } from '../services/types';
import { defaultSettings } from '../settings/rules';
import { readSettings } from '../settings/storage';
import { startCore } from '../startup/startCore';
import type { Core } from '../startup/types';
import RunningCore from './RunningCore';

interface Props extends PropsWithChildren {
  services: Services;
}

type Outcome = { core: Core } | { cause: 'newer' | 'unreadable'; t: Translate };

async function tryToStart(services: Services): Promise<Outcome> {
  try {
    return { core: await startCore(services) };
  } catch (error) {
    const defaults = defaultSettings(services.readPhoneConventions());
    const { language } = await readSettings(services.keyValueStore, defaults).catch(() => defaults);
    return { cause: error instanceof NewerDatabaseError ? 'newer' : 'unreadable', t: createTranslator(language) };
  }
}

/** Starts the core, and shows its children once that has worked. */
const CoreProvider: FC<Props> = ({ services, children }) => {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const start = useCallback(() => {
    setOutcome(null);
    tryToStart(services).then(setOutcome);
  }, [services]);
  useEffect(start, [start]);

  if (!outcome) {
    return <Screen />;
  }
  return 'core' in outcome ? (
    <RunningCore core={outcome.core}>{children}</RunningCore>
  ) : (
    <CouldNotOpenScreen {...outcome} onRetry={start} />
  );
};

export default CoreProvider;
