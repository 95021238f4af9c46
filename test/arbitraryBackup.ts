import fc from 'fast-check';
import {
  dateTimeAtOffset,
  daysBetween,
  instantAtOffset,
  shiftDay,
  SUPPORTED_DAYS,
  timeFromMinutes,
} from '../src/dates';
import { LANGUAGES } from '../src/i18n/languages';

const AWKWARD = [
  `<b>x</b> {{a}} '; --`,
  '"\\',
  'null',
  '007',
  '1e3',
  '[1]',
  '__proto__',
  'a\r\nb',
  '\ufeffa',
  '\ufffd',
  '😴',
];

const text = (minLength, maxLength) =>
  fc
    .oneof(
      fc.string({ unit: 'binary', minLength, maxLength }),
      fc.string({ unit: 'binary-ascii', minLength, maxLength }),
      fc.constantFrom(...AWKWARD),
    )
    .filter((value) => !value.includes('\u0000'));
const id = text(1, 12);
const name = text(1, 40).filter((value) => value.trim() !== '');
const note = text(0, 200);
const between = (min, max) => fc.integer({ min, max });
const day = between(0, daysBetween(SUPPORTED_DAYS.from, SUPPORTED_DAYS.to)).map((days) =>
  shiftDay(SUPPORTED_DAYS.from, days),
);
const time = between(0, 1439).map(timeFromMinutes);
const offset = fc.constantFrom(-480, 0, 60, 345, 630);
const dateTime = fc.tuple(between(0, 4e12), offset).map((parts) => dateTimeAtOffset(...parts));
// Adding zero turns -0, which no form produces, into 0.
const number = (bounds) => fc.double({ noNaN: true, noDefaultInfinity: true, ...bounds }).map((value) => value + 0);
const effort = { durationMin: between(1, 10_080), distanceKm: fc.option(number({ min: 0, max: 10_000 })) };

const listOf = (fields, minLength = 0) =>
  fc.uniqueArray(fc.record({ id, ...fields }), { selector: (record) => record.id, minLength, maxLength: 5 });
const idFrom = (records, ...others) => fc.constantFrom(...others, ...records.map((record) => record.id));

const nights = listOf({
  nightDate: day,
  wakeAt: time,
  offsets: fc.tuple(offset, offset),
  durationMin: between(1, 1200),
  rating: fc.option(between(1, 5)),
  note,
}).map((drafts) =>
  [...new Map(drafts.map((draft) => [draft.nightDate, draft])).values()].map(({ wakeAt, offsets, ...night }) => {
    const wake = instantAtOffset(night.nightDate, wakeAt, offsets[1]);
    const bedtime = dateTimeAtOffset(wake - night.durationMin * 60_000, offsets[0]);
    return { ...night, bedtime, wakeTime: dateTimeAtOffset(wake, offsets[1]) };
  }),
);

const extendWith = (fieldsOf) => (lists) => fc.record(fieldsOf(lists)).map((more) => ({ ...lists, ...more }));

/** Any records that the subjects' schemas allow, out to their bounds. */
export const arbitraryRecords = fc
  .record({
    activityTypes: listOf({ name, icon: id, builtin: fc.constant(false), archived: fc.boolean() }),
    indicators: listOf({ name, unit: text(0, 40), createdAt: dateTime }, 1),
    sleepEntries: nights,
  })
  .chain(
    extendWith(({ activityTypes, indicators }) => ({
      templates: listOf({
        name,
        activityTypeId: idFrom(activityTypes, 'yoga'),
        defaultTime: fc.option(time),
        ...effort,
        order: fc.maxSafeInteger(),
      }),
      indicatorValues: listOf({ indicatorId: idFrom(indicators), date: day, value: number() }),
    })),
  )
  .chain(
    extendWith(({ activityTypes, templates }) => ({
      workouts: listOf({
        date: day,
        startTime: fc.option(time),
        ...effort,
        activityTypeId: idFrom(activityTypes, 'running'),
        templateId: idFrom(templates, null),
        status: fc.constantFrom('planned', 'done'),
        note,
        reminderAt: fc.option(dateTime),
        notificationId: fc.option(id),
        createdAt: dateTime,
        updatedAt: dateTime,
      }),
    })),
  );

export const arbitrarySettings = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  bedtimeReminder: fc.option(time),
  workoutLeadMin: between(0, 10_080),
  stepsEnabled: fc.boolean(),
  analyticsEnabled: fc.boolean(),
  weekStart: fc.option(between(0, 6)),
  uses24Hours: fc.option(fc.boolean()),
  distanceUnit: fc.constantFrom(null, 'km', 'mi'),
});
