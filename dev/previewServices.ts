import { createLinkInbox } from '../src/services/linkInbox';
import { basicServices } from '../src/services/phone/basics';
import type { Services } from '../src/services/types';
import { createFakeNotifier } from '../test/fakeNotifier';
import { createFakeSteps } from '../test/fakeSteps';
import { createFakeWidget } from '../test/fakeWidget';
import { readBrowserConventions } from './standIns/browserConventions';
import { connectBrowserDatabase } from './standIns/browserDatabase';
import { browserFiles } from './standIns/browserFiles';
import BrowserPicker from './standIns/BrowserPicker';
import { createRecordingAnalytics } from './standIns/recordingAnalytics';

export const previewServices = {
  ...basicServices,
  connectDatabase: connectBrowserDatabase,
  readPhoneConventions: readBrowserConventions,
  hapticTick: () => undefined,
  links: createLinkInbox(),
  notifier: createFakeNotifier(() => Date.now()),
  steps: createFakeSteps(),
  analytics: createRecordingAnalytics(),
  files: browserFiles,
  widget: createFakeWidget(),
  SystemPicker: BrowserPicker,
} satisfies Services;
