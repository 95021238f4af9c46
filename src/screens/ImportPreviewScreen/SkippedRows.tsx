import type { FC } from 'react';
import { type IconName, RowGroup, Section } from '../../components';
import { colors } from '../../constants/theme';
import { explainRowProblem, type Fault } from '../../csv/faults';
import { countSkipped, groupInvalidRows } from '../../csv/summary';
import { type ImportPlan, SKIP_REASONS, type SkipReason } from '../../csv/types';
import { useLocale } from '../../hooks';
import RowNumbers from './RowNumbers';

const ICONS: Record<SkipReason, IconName> = {
  alreadyLogged: 'calendar-check-outline',
  repeated: 'content-copy',
  nap: 'sleep',
  shorter: 'timer-sand',
  noSleep: 'sleep-off',
};

const QUOTED_CHARACTERS = 40;

function quoteCell({ header, text }: NonNullable<Fault['cell']>): string {
  const start = [...text.slice(0, QUOTED_CHARACTERS * 2)].slice(0, QUOTED_CHARACTERS).join('');
  return text === '' ? header : `${header}: ${start}${start === text ? '' : '…'}`;
}

interface Props {
  plan: ImportPlan;
}

const SkippedRows: FC<Props> = ({ plan }) => {
  const { t, format } = useLocale();
  const count = countSkipped(plan);
  if (count === 0) {
    return null;
  }
  return (
    <Section title={t('historyImport.skipped', { count })}>
      <RowGroup>
        {groupInvalidRows(plan).map(({ problem, cell, rows }) => (
          <RowNumbers
            key={rows[0]}
            icon="alert-circle-outline"
            iconColor={colors.error}
            label={t('historyImport.invalid')}
            detail={(cell ? `${quoteCell(cell)}\n` : '') + explainRowProblem(problem, t, format)}
            rows={rows}
          />
        ))}
        {SKIP_REASONS.filter((reason) => plan.skippedRows[reason].length > 0).map((reason) => (
          <RowNumbers
            key={reason}
            icon={ICONS[reason]}
            label={t(`historyImport.reasons.${reason}`)}
            rows={plan.skippedRows[reason]}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default SkippedRows;
