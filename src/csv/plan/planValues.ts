import { dateTimeAt } from '../../dates';
import { indicatorTable, indicatorValueTable } from '../../indicators/storage';
import { type Indicator, indicatorSchema, type IndicatorValue, indicatorValueSchema } from '../../indicators/types';
import { groupBy } from '../../utils/collections';
import { foldText } from '../../utils/text';
import { checked } from '../faults';
import type { ValueFormat, ValueRow } from '../formats/types';
import { attemptRows, createTwinCheck, type Planning, rangeOf, readRows, readTakenIds } from './planning';

const twinKey = ({ date, value, indicatorId }: IndicatorValue): string => `${date} ${value} ${indicatorId}`;

export async function planValues(planning: Planning, format: ValueFormat): Promise<void> {
  const { core, sql, plan } = planning;
  const { createId, readClock } = core.services;
  const rows = readRows(planning, format.read);
  const { from, to } = rangeOf(rows.map(({ item }) => item.date));
  const stored = await indicatorValueTable.select(sql, 'WHERE date BETWEEN ? AND ?', [from, to]);
  const isNewValue = createTwinCheck(plan, new Set(stored.map(twinKey)));
  const isNewId = createTwinCheck(plan, await readTakenIds(sql, indicatorValueTable, rows));
  const byName = groupBy(await indicatorTable.select(sql, 'ORDER BY rowid'), ({ name }) => foldText(name));
  const created: Indicator[] = [];

  // Pounds never join a chart of kilograms: another unit makes another indicator. A typed row may leave it out.
  function findIndicator({ id, name, unit }: ValueRow): Indicator {
    const namesakes = byName.get(foldText(name)) ?? [];
    const found =
      namesakes.find((namesake) => foldText(namesake.unit) === foldText(unit)) ??
      (unit === '' && id === undefined ? namesakes[0] : undefined);
    if (found) {
      return found;
    }
    const indicator = checked(indicatorSchema, { id: createId(), name, unit, createdAt: dateTimeAt(readClock()) });
    byName.set(foldText(name), [...namesakes, indicator]);
    created.push(indicator);
    return indicator;
  }

  for (const { row, item } of rows) {
    const { id, date, value } = item;
    const entry = attemptRows(plan, [row], () =>
      checked(indicatorValueSchema, { id: id ?? createId(), indicatorId: findIndicator(item).id, date, value }),
    );
    if (entry && (id === undefined ? isNewValue(row, twinKey(entry)) : isNewId(row, id))) {
      plan.additions.indicatorValues.push(entry);
    }
  }
  const usedIds = new Set(plan.additions.indicatorValues.map((entry) => entry.indicatorId));
  plan.additions.indicators = created.filter((indicator) => usedIds.has(indicator.id));
}
