import { useEffect, useState } from 'react';
import { applyImport } from '../../csv/applyImport';
import type { Answers } from '../../csv/cells/types';
import { type ImportOffer, importOfferStore } from '../../csv/importOffer';
import { rememberImport } from '../../csv/lastImport';
import { previewImport } from '../../csv/previewImport';
import { countAdded } from '../../csv/summary';
import { type LongWriteState, useAttempt, useCore, useLocale, useLongWrite } from '../../hooks';
import { showToast } from '../../overlays';

interface ImportRun extends LongWriteState {
  offer: ImportOffer | null;
  answer(changes: Partial<Answers>): Promise<void>;
  confirm(): Promise<void>;
}

/** The offered file, its open questions and the course of importing it. */
export function useImportRun(): ImportRun {
  const core = useCore();
  const { t } = useLocale();
  const attempt = useAttempt();
  const [offer, setOffer] = useState(() => importOfferStore.getState().offer);
  const [state, run] = useLongWrite(offer !== null);

  // The rows are freed with this screen.
  useEffect(() => importOfferStore.setState({ offer: null }), []);

  const apply = ({ fileName, plan }: ImportOffer): Promise<void> =>
    run(async (onProgress) => {
      const count = countAdded(plan);
      const undo = count > 0 ? rememberImport(fileName, await applyImport(core, plan, onProgress)) : undefined;
      const message = undo
        ? t(`historyImport.added.${plan.file.format.subject}`, { count })
        : t('historyImport.nothingAdded');
      showToast({ tone: 'success', message, undo });
    });

  const replan = async ({ fileName, plan }: ImportOffer, changes: Partial<Answers>): Promise<void> =>
    setOffer({ fileName, plan: await previewImport(core, plan.file, { ...plan.answers, ...changes }) });

  return {
    ...state,
    offer,
    answer: (changes) => attempt(async () => offer && replan(offer, changes)),
    // It shares the answers' guard, so a plan that is being redone cannot be confirmed.
    confirm: () => attempt(async () => offer && apply(offer)),
  };
}
