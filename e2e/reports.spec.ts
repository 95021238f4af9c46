import { listDays } from '../src/dates';
import { aNight, aWorkout } from '../test/records';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

const HANDLES = ['sessions', 'hours', 'distance', 'average-night', 'best-night'];

async function expectFigures(app, figures) {
  for (const [index, name] of HANDLES.entries()) {
    await expect(app.handle(`report-${name}`)).toHaveText(figures[index]);
  }
}

const chart = (app, name) => app.phone.getByRole('img', { name });

const A_FIRST_WEEK = {
  workouts: [
    aWorkout('2027-03-02', { durationMin: 60 }),
    aWorkout('2027-03-04', { durationMin: 30, activityTypeId: 'yoga' }),
    aWorkout('2027-03-05', { durationMin: 45, distanceKm: 8, status: 'planned' }),
  ],
  sleepEntries: [aNight('2027-03-02', 360), aNight('2027-03-03', 480)],
};

test('the month report adds up done workouts and logged nights, and the year leads back to it', async ({ app }) => {
  await app.openWith(A_FIRST_WEEK, '/reports/2027-03');
  await expectFigures(app, ['2', '1.5 h', '—', '7 h', '8 h']);
  await expect(app.text('Best night · 3 Mar')).toBeVisible();
  await expect(app.text('2 nights · 8 more needed')).toBeVisible();

  await app.handle('period-previous').click();
  await expectFigures(app, ['—', '—', '—', '—', '—']);

  await app.tab('Year').click();
  await expect(chart(app, 'Average night by month. Highest: March, 7 h. Lowest: March, 7 h.')).toBeVisible();
  await expect(app.button('February, Nothing logged')).toHaveCount(4);
  await app.button('March, 7 h').click();
  await expect(app.button('March 2027')).toBeVisible();
  await expect(app.handle('report-sessions')).toBeInViewport();
});

test('a link opens its period, which stays while other tabs are visited', async ({ app }) => {
  await app.open('/reports/2027-13');
  await expect(app.button('March 2027')).toBeVisible();
  await app.open('/reports/2025');
  await app.handle('period-next').click();
  await app.tab('Indicators').click();
  await app.tab('Reports').click();
  await expect(app.button('2026')).toBeVisible();
  await app.page.evaluate(() => window.previewTools.services.links.open('duskstride://reports/2025'));
  await expect(app.button('2025')).toBeVisible();
});

test('a month in progress is compared with as many days, and widened to find a pattern', async ({ app }) => {
  const days = listDays({ from: '2026-12-01', to: '2027-03-22' });
  const isShort = (day) => Number(day.slice(8)) % 5 === 0;
  await app.openWith(
    {
      sleepEntries: days.map((day) => aNight(day, isShort(day) ? 330 : 450)),
      workouts: days.filter((day) => !isShort(day)).map((day) => aWorkout(day)),
    },
    '/reports/2027-03',
  );
  await expect(app.text('first 23 days of each')).toBeVisible();
  await expect(app.control('group', 'Sessions · 18 · Down by 1')).toBeVisible();
  await expect(app.text('the 90 days to 23 Mar 2027')).toBeVisible();
  await expect(app.text('You trained less often after short nights.')).toBeVisible();

  await chart(app, 'Each night').locator('svg').waitFor();
  await app.dragBy(chart(app, 'Each night'), -170, 0);
  await expect(app.text('24 Dec 2026 Sleep 7 h 30 min · Workouts 30 min')).toBeVisible();
});

tour('reports', async (app) => {
  const { t } = app;
  const inspectFrom = async (key, name) => {
    await app.control('heading', t(key)).evaluate((heading) => heading.parentElement.scrollIntoView());
    await app.inspect(name);
  };

  await app.openWith(A_FIRST_WEEK, '/reports/2027-02');
  await app.button(t('reports.openCalendar')).waitFor();
  await app.inspect('report-empty');
  await app.handle('period-next').click();
  await inspectFrom('sleepAndTraining.title', 'report-first-week');

  await app.openWithSample(900, '/reports/2027-03');
  await chart(app, t('sleepAndTraining.chart.month')).waitFor();
  await app.inspect('report-month');
  await inspectFrom('reports.byActivity', 'report-shares');

  await app.open('/reports/2026');
  await chart(app, t('reports.everyNight')).waitFor();
  await app.inspect('report-year');
  await inspectFrom('reports.trends.minutes', 'report-trends');
  await chart(app, t('sleepAndTraining.chart.year')).click();
  await inspectFrom('reports.trends.averageNightMin', 'report-weeks');
  await inspectFrom('sleepAndTraining.trainingLength.title', 'report-findings');
});
