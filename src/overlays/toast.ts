import { createStore } from 'zustand/vanilla';
import type { Undo } from '../database/types';

export interface Toast {
  message: string;
  /** `success` is for the end of a long job: a restore or an import. */
  tone?: 'success' | 'error';
  undo?: Undo;
}

export const toastStore = createStore<{ toast: Toast | null; serial: number }>(() => ({ toast: null, serial: 0 }));

export const showToast = (toast: Toast): void => toastStore.setState(({ serial }) => ({ toast, serial: serial + 1 }));

export const hideToast = (): void => toastStore.setState({ toast: null });
