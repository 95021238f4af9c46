import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { applyImport } from '../../csv/applyImport';
import type { Answers } from '../../csv/cells/types';
import { type ImportOffer, importOfferStore } from '../../csv/importOffer';
import { rememberImport } from '../../csv/lastImport';
import { previewImport } from '../../csv/previewImport';
import { countAdded } from '../../csv/summary';
import { useAttempt, useCore, useLocale } from '../../hooks';
import { showToast } from '../../overlays';

interface ImportRun {
  offer: ImportOffer | null;
  /** From 0 to 1, once the import is confirmed. */
  progress: number | null;
  hasFailed: boolean;
  answer(changes: Partial<Answers>): Promise<void>;
  confirm(): Promise<void>;
}

/** The screen cannot be left while the import runs, and closes when it is done. */
export function useImportRun(): ImportRun {
  const core = useCore();
  const { t } = useLocale();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [offer, setOffer] = useState(() => importOfferStore.getState().offer);
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isOver, setIsOver] = useState(offer === null);

  // The rows are freed with this screen.
  useEffect(() => importOfferStore.setState({ offer: null }), []);
  usePreventRemove(progress !== null && !isOver, () => undefined);
  useEffect(() => (isOver ? navigation.goBack() : undefined), [isOver, navigation]);

  async function run({ fileName, plan }: ImportOffer): Promise<void> {
    const count = countAdded(plan);
    setHasFailed(false);
    setProgress(0);
    try {
      const undo = count > 0 ? rememberImport(fileName, await applyImport(core, plan, setProgress)) : undefined;
      const message = undo
        ? t(`historyImport.added.${plan.file.format.subject}`, { count })
        : t('historyImport.nothingAdded');
      showToast({ tone: 'success', message, undo });
      setIsOver(true);
    } catch {
      setProgress(null);
      setHasFailed(true);
    }
  }

  const replan = async ({ fileName, plan }: ImportOffer, changes: Partial<Answers>): Promise<void> =>
    setOffer({ fileName, plan: await previewImport(core, plan.file, { ...plan.answers, ...changes }) });

  return {
    offer,
    progress,
    hasFailed,
    answer: (changes) => attempt(async () => offer && replan(offer, changes)),
    confirm: () => attempt(async () => offer && run(offer)),
  };
}
