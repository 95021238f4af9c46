import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { askToConfirm, hideToast } from '../overlays';
import { useLocale } from './useCore';

/** A write that ends the form. It resolves to false when the user backed out of a question, and the form stays. */
type ClosingWrite = () => Promise<unknown>;

interface Options<Fields extends FieldValues, Draft> {
  schema: z.ZodType<Draft, Fields>;
  initial: Fields;
  save: (draft: Draft) => ReturnType<ClosingWrite>;
  /** Where a finished form leads; back, unless this says otherwise. */
  leave?: () => void;
}

export interface EditorActions {
  submit(): Promise<void>;
  /** For the form's other ways out, such as Delete. */
  finishWith(write: ClosingWrite): Promise<void>;
  hasFailed: boolean;
}

interface Editor<Fields extends FieldValues, Draft> extends EditorActions {
  form: UseFormReturn<Fields, unknown, Draft>;
}

/** What every form screen does: it saves once, stays open when that fails, and asks before losing changes. */
export function useEditor<Fields extends FieldValues, Draft extends FieldValues>({
  schema,
  initial,
  save,
  leave,
}: Options<Fields, Draft>): Editor<Fields, Draft> {
  const navigation = useNavigation();
  const { t } = useLocale();
  const form = useForm<Fields, unknown, Draft>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Fields>,
  });
  const phase = useRef<'editing' | 'writing' | 'finished'>('editing');
  const [hasFailed, setHasFailed] = useState(false);

  // One field can mend another's error, as bedtime does the wake time's.
  const { isSubmitted } = form.formState;
  useEffect(
    () =>
      isSubmitted
        ? form.subscribe({ formState: { values: true }, callback: ({ type }) => type && form.trigger() })
        : undefined,
    [form, isSubmitted],
  );

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const mayLeave =
      phase.current === 'finished' ||
      (await askToConfirm({
        title: t('leaveForm.title'),
        message: t('leaveForm.message'),
        confirmLabel: t('leaveForm.discard'),
        cancelLabel: t('leaveForm.keepEditing'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  async function finishWith(write: ClosingWrite): Promise<void> {
    if (phase.current !== 'editing') {
      return;
    }
    phase.current = 'writing';
    setHasFailed(false);
    // An earlier Undo must not take back what is saved now.
    hideToast();
    const outcome = await write().catch(() => {
      setHasFailed(true);
      return false;
    });
    phase.current = outcome === false ? 'editing' : 'finished';
    if (outcome !== false && navigation.isFocused()) {
      (leave ?? navigation.goBack)();
    }
  }

  return { form, hasFailed, finishWith, submit: () => form.handleSubmit((draft) => finishWith(() => save(draft)))() };
}
