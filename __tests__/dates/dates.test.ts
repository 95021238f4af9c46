import fc from 'fast-check';
import {
  dateTimeInZone,
  daysBetween,
  instantInZone,
  listDays,
  momentIn,
  monthRange,
  nearestSupportedDay,
  shiftDay,
  shiftMonth,
  todayAt,
  weekdayOf,
  weekRange,
} from '../../src/dates';

const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'];

const inZone = (day, time, zone) => dateTimeInZone(instantInZone(day, time, zone), zone);

test.each([
  ['Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T03:30:00+02:00'],
  ['America/Los_Angeles', '2027-03-14', '02:30', '2027-03-14T03:30:00-07:00'],
  ['America/Santiago', '2026-09-06', '00:00', '2026-09-06T01:00:00-03:00'],
  ['Australia/Lord_Howe', '2026-10-04', '02:15', '2026-10-04T02:45:00+11:00'],
])('a time that the clocks skip in %s moves forward', (zone, day, time, expected) => {
  expect(inZone(day, time, zone)).toBe(expected);
});

test.each([
  ['Europe/Berlin', '2026-10-25', '02:30', '+02:00'],
  ['America/Los_Angeles', '2026-11-01', '01:30', '-07:00'],
  ['America/Santiago', '2026-04-04', '23:30', '-03:00'],
  ['Australia/Lord_Howe', '2026-04-05', '01:45', '+11:00'],
])('a time that the clocks repeat in %s is the first', (zone, day, time, offset) => {
  expect(inZone(day, time, zone)).toBe(`${day}T${time}:00${offset}`);
});

test.each(['Asia/Kathmandu', 'Asia/Katmandu'])('%s is 5 h 45 min ahead', (zone) => {
  expect(dateTimeInZone(Date.parse('2027-03-22T18:15:00Z'), zone)).toBe('2027-03-23T00:00:00+05:45');
});

test.each(ZONES)('in %s, today turns over exactly at each midnight of a year', (zone) => {
  for (const day of listDays({ from: '2026-01-01', to: '2026-12-31' })) {
    const now = instantInZone(day, '00:00', zone);
    expect([todayAt({ now: now - 1, zone }), todayAt({ now, zone })]).toEqual([shiftDay(day, -1), day]);
  }
});

test('a datetime names the instant that it was made from', () => {
  const minutes = fc.integer({ min: -30_000_000, max: 100_000_000 });
  fc.assert(
    fc.property(minutes, fc.constantFrom(...ZONES), (minute, zone) => {
      expect(Date.parse(dateTimeInZone(minute * 60_000, zone))).toBe(minute * 60_000);
    }),
    { seed: 1 },
  );
});

test('a week has seven days, starts on the chosen weekday and holds its day', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.nat(6), (days, weekStart) => {
      const day = shiftDay('1900-01-01', days);
      const week = weekRange(day, weekStart);
      expect([weekdayOf(week.from), daysBetween(week.from, week.to)]).toEqual([weekStart, 6]);
      expect(listDays(week)).toContain(day);
    }),
    { seed: 2 },
  );
});

test('months know their lengths', () => {
  expect(['2024-02-10', '2100-02-10', '2027-12-01'].map((day) => monthRange(day).to)).toEqual([
    '2024-02-29',
    '2100-02-28',
    '2027-12-31',
  ]);
  expect([1, -2, 13].map((months) => shiftMonth('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2026-11-30',
    '2028-02-29',
  ]);
});

test('a day outside the supported years becomes the nearest one inside', () => {
  expect(['1899-12-31', '2027-03-23', '2200-01-01'].map(nearestSupportedDay)).toEqual([
    '1900-01-01',
    '2027-03-23',
    '2199-12-31',
  ]);
});

test.each([
  ['Europe/Berlin', '2027-03-23T09:00:00+01:00'],
  ['America/Newly_Founded', '2027-03-23T04:30:00-03:30'],
  [null, '2027-03-23T04:30:00-03:30'],
])('on a phone whose zone is %s, the clock reads %s', (name, expected) => {
  const engineOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(210);
  const { now, zone } = momentIn(name, Date.parse('2027-03-23T08:00:00Z'));
  engineOffset.mockRestore();
  expect(dateTimeInZone(now, zone)).toBe(expected);
});
