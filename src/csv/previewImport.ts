import type { Conventions } from '../i18n/languages';
import type { Core } from '../startup/types';
import type { Answers } from './cells/types';
import { planImport } from './plan/planImport';
import type { ImportFile, ImportPlan } from './types';

// English with weeks from Sunday is the nearest that the settings come to saying "United States".
const usualAnswers = ({ language, weekStart, distanceUnit }: Conventions): Answers => ({
  distanceUnit,
  dateOrder: language === 'en' && weekStart === 0 ? 'monthFirst' : 'dayFirst',
});

/** What importing the file would do. Without answers it starts from the user's settings. */
export const previewImport = (core: Core, file: ImportFile, answers?: Answers): Promise<ImportPlan> =>
  core.database.read(async (sql) => {
    const plan = await planImport(core, sql, file, answers ?? usualAnswers(core.state.getState().format));
    const { dateOrder } = plan.questions;
    if (answers || !dateOrder || plan.invalidRows.length === 0) {
      return plan;
    }
    // In the wrong order a night lasts a month, so the order that spoils fewer rows is the better start.
    let best = plan;
    for (const { order } of dateOrder.meanings.filter((meaning) => meaning.order !== dateOrder.chosen)) {
      const other = await planImport(core, sql, file, { ...plan.answers, dateOrder: order });
      best = other.invalidRows.length < best.invalidRows.length ? other : best;
    }
    return best;
  });
