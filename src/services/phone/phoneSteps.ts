import type { StepsSource } from '../stepsSource';

export const phoneSteps = {} as StepsSource;
