import { createStore } from 'zustand/vanilla';

export interface Question<Answer> {
  title: string;
  message: string;
  /** The first is the confirming one. */
  choices: { label: string; answer: Answer; isDestructive?: boolean }[];
  cancelLabel?: string;
}

interface OpenDialog extends Question<unknown> {
  close(answer: unknown): void;
}

export const dialogStore = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to null when the user cancels, or when another question takes its place. */
export function ask<Answer>(question: Question<Answer>): Promise<Answer | null> {
  dialogStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    const close = (answer: Answer | null): void => {
      dialogStore.setState({ dialog: null });
      resolve(answer);
    };
    dialogStore.setState({ dialog: { ...question, close } });
  });
}

interface Confirmation extends Omit<Question<true>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export const askToConfirm = async ({ confirmLabel, isDestructive, ...texts }: Confirmation): Promise<boolean> =>
  (await ask({ ...texts, choices: [{ label: confirmLabel, answer: true, isDestructive }] })) ?? false;
