import { selectionAsync } from 'expo-haptics';
import { createLinkInbox } from '../linkInbox';
import type { Services } from '../types';
import { basicServices } from './basics';
import { phoneAnalytics } from './phoneAnalytics';
import { connectPhoneDatabase } from './phoneDatabase';
import { phoneFiles } from './phoneFiles';
import { phoneNotifier } from './phoneNotifier';
import PhonePicker from './PhonePicker';
import { phoneSteps } from './phoneSteps';
import { phoneWidget } from './phoneWidget';

export const phoneServices: Services = {
  ...basicServices,
  connectDatabase: connectPhoneDatabase,
  hapticTick: selectionAsync,
  links: createLinkInbox(),
  notifier: phoneNotifier,
  steps: phoneSteps,
  analytics: phoneAnalytics,
  files: phoneFiles,
  widget: phoneWidget,
  SystemPicker: PhonePicker,
};
