import { requireNativeModule } from 'expo';
import type { StepsSource } from '../stepsSource';

/** Swift and Kotlin in modules/steps. */
export const phoneSteps = requireNativeModule<StepsSource>('DuskstrideSteps');
