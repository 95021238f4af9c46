import type { RowReader } from '../cells/RowReader';
import { byShape, DATE_AND_TIME, FIGURE, NOTHING } from './byShape';
import type { SleepFormat, SleepRow } from './types';

const readSleep = (row: RowReader): SleepRow => ({
  bedtime: row.dateTime('start', { zoneColumn: 'zone' }),
  wakeTime: row.dateTime('end', { zoneColumn: 'zone' }),
  rating: row.rating(),
  note: row.text('note'),
});

const hasNoTimes = (row: RowReader): boolean => row.value('start') === null && row.value('end') === null;

const sleepApp = (format: Omit<SleepFormat, 'subject' | 'read'> & Partial<SleepFormat>): SleepFormat => ({
  subject: 'sleepEntries',
  read: readSleep,
  ...format,
});

const sleepCycle = sleepApp({
  source: 'Sleep Cycle',
  signs: ['Sleep quality'],
  required: { start: ['Start', 'Went to bed'], end: ['End', 'Woke up'] },
  optional: { note: ['Sleep Notes', 'Notes'] },
});

const sleepAsAndroid = sleepApp({
  source: 'Sleep as Android',
  signs: ['Tz', 'LenAdjust'],
  required: { start: ['From'], end: ['To'], zone: ['Tz'] },
  optional: { id: ['Id'], rating: ['Rating'], note: ['Comment'] },
  read: (row) =>
    hasNoTimes(row) && row.value('id') === null
      ? 'detail'
      : { ...readSleep(row), note: row.text('note').replaceAll(' \\n ', '\n') },
});

const STAGE_MINUTES = /^\s*(\d+|\D{2,6})\s*$/;

const fitbit = sleepApp({
  source: 'Fitbit',
  signs: ['Minutes Asleep', 'Number of Awakenings'],
  required: { start: ['Start Time'], end: ['End Time'] },
  hasSections: true,
  translate: byShape({
    'Start Time': DATE_AND_TIME,
    'End Time': DATE_AND_TIME,
    'Minutes Asleep': FIGURE,
    'Minutes Awake': FIGURE,
    'Number of Awakenings': FIGURE,
    'Time in Bed': FIGURE,
    'Minutes REM Sleep': STAGE_MINUTES,
    'Minutes Light Sleep': STAGE_MINUTES,
    'Minutes Deep Sleep': STAGE_MINUTES,
    '': NOTHING,
  }),
});

const fitbitTakeout = sleepApp({
  source: 'Fitbit',
  signs: ['minutes_in_sleep_period'],
  required: { start: ['sleep_start'], end: ['sleep_end'] },
  optional: { zone: ['start_utc_offset'], endZone: ['end_utc_offset'] },
  read: (row) => ({
    bedtime: row.dateTime('start', { zoneColumn: 'zone', isUtc: true }),
    wakeTime: row.dateTime('end', { zoneColumn: 'endZone', isUtc: true }),
  }),
});

const WHOOP_ONSET = [
  'Sleep onset',
  'Beginn des Schlafs',
  'Inicio del sueño',
  'Premiers signes de sommeil',
  'Inizio del sonno',
  'Início do sono',
];

const whoop = sleepApp({
  source: 'Whoop',
  signs: ['Cycle timezone', ...WHOOP_ONSET],
  required: {
    start: WHOOP_ONSET,
    end: [
      'Wake onset',
      'Beginn des Aufwachens',
      'Inicio de la vigilia',
      'Premiers signes de réveil',
      'Inizio del risveglio',
      'Início da vigília',
    ],
  },
  optional: {
    zone: [
      'Cycle timezone',
      'Zeitzone des Zyklus',
      'Zona horaria del ciclo',
      'Fuseau horaire du cycle',
      'Fuso orario ciclo',
      'Fuso horário do ciclo',
    ],
    kind: ['Nap', 'Nickerchen', 'Siesta', 'Sieste', 'Riposo breve', 'Sesta'],
  },
  read(row) {
    if (hasNoTimes(row)) {
      return 'noSleep';
    }
    return row.isYes('kind') ? 'nap' : readSleep(row);
  },
});

const oura = sleepApp({
  source: 'Oura',
  signs: ['Bedtime Start', 'Bedtime End', 'Restfulness Score'],
  required: { start: ['Bedtime Start'], end: ['Bedtime End'] },
  optional: { kind: ['type'] },
  read(row) {
    const kind = row.text('kind').toLowerCase();
    if (hasNoTimes(row) || kind === 'deleted' || kind === 'rest') {
      return 'noSleep';
    }
    return kind === 'late_nap' ? 'nap' : readSleep(row);
  },
});

const autoSleep = sleepApp({
  source: 'AutoSleep',
  signs: ['ISO8601', 'fellAsleepIn', 'asleepAvg7'],
  required: { start: ['bedtime'], end: ['waketime'] },
  optional: { note: ['notes'] },
  read: (row) => (hasNoTimes(row) ? 'noSleep' : readSleep(row)),
});

const plees = sleepApp({
  source: 'Plees Tracker',
  signs: ['sid'],
  required: { start: ['start'], end: ['stop'] },
  optional: { rating: ['rating'], note: ['comment'] },
});

export const SLEEP_APPS = [sleepCycle, sleepAsAndroid, fitbit, fitbitTakeout, whoop, oura, autoSleep, plees];
