import type { Core } from '../startup/types';
import { readSteps } from './readSteps';

/** Never rejects: a question that could not be put leaves the count empty, as a refusal does. */
export async function askForSteps({ services, changes }: Core): Promise<void> {
  const { steps } = services;
  await steps
    .isAvailable()
    .then((isAvailable) => (isAvailable ? steps.requestPermission() : undefined))
    .catch(() => undefined);
  changes.emit('permission');
}

/** A phone stops asking after a refusal, so when asking does not help, its health app is the only way left. */
export async function reviewStepsAccess(core: Core): Promise<void> {
  await askForSteps(core);
  if ((await readSteps(core.services.steps)).count === null) {
    await core.services.steps.openHealthApp();
  }
}
