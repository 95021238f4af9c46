import { aNight, aPlan, aTemplate, aWorkout } from '../test/records';
import { tour } from './support/tour';

const LONG_NAME = 'Sunday long run with the whole club team';

tour('an empty calendar', async (app) => {
  const { t } = app;
  await app.open('/month/2027-05');
  await app.text(t('calendar.howToLog')).waitFor();
  await app.inspect('month-empty');
  await app.button(t('periods.backToToday')).click();
  await app.tab(t('periods.week')).click();
  await app.text(t('reports.figures.averageNightMin')).waitFor();
  await app.inspect('week-empty');
  await app.tab(t('periods.day')).click();
  await app.text(t('calendar.emptyDay')).waitFor();
  await app.inspect('day-empty');
  await app.tab(t('tabs.Templates')).click();
  await app.inspect('templates-empty');
  await app.query('PRAGMA user_version = 99');
  await app.open();
  await app.inspect('could-not-open');
});

tour('a full calendar', async (app) => {
  const { t } = app;
  await app.openWithSample(92);
  await app.button(t('calendar.logUsualNight')).waitFor();
  await app.inspect('month');
  await app.control('radio', t('common.workouts')).click();
  await app.button(t('calendar.logUsualNight')).click();
  await app.button(t('common.undo')).click({ trial: true });
  await app.inspect('month-workouts');
  await app.control('radio', t('calendar.combined')).click();
  await app.button(/2027/).click();
  await app.inspect('jump');
  await app.button(t('common.close')).click();
  await app.button(t('common.add')).click();
  await app.inspect('quick-add');
  await app.open('/week/2027-03-10');
  await app.handle('day-2027-03-10').waitFor();
  await app.inspect('week');
  await app.tab(t('tabs.Templates')).click();
  await app.inspect('templates');
  await app.button(`${t('planWeeks.title')}: Morning run`).click();
  await app.phone.getByRole('checkbox').first().click();
  await app.inspect('plan-weeks');
});

tour('a day and its forms', async (app) => {
  const { t } = app;
  const fromTemplate = { templateId: 'morning-run', distanceKm: 21.1, durationMin: 125 };
  const records = {
    templates: [aTemplate({ name: LONG_NAME })],
    sleepEntries: [aNight('2027-03-23', 635, { rating: 2, note: 'Woke up twice' })],
    workouts: [
      aWorkout('2027-03-23', { ...fromTemplate, startTime: '07:30', note: 'Felt strong' }),
      aWorkout('2027-03-01', fromTemplate),
      aPlan('2027-03-23', { activityTypeId: 'yoga' }),
      aPlan('2027-03-22', fromTemplate),
      aPlan('2027-03-28', fromTemplate),
    ],
  };
  await app.openWith(records, '/day/today');
  await app.text('Felt strong').waitFor();
  await app.inspect('day');
  await app.text('Woke up twice').click();
  await app.handle('form-save').waitFor();
  await app.inspect('sleep-form');
  await app.pickerField(t('sleepForm.bedtime')).click();
  await app.inspect('time-picker');
  await app.answerPicker('08:00');
  await app.save();
  await app.inspect('sleep-form-error');

  await app.open('/day/2027-03-22');
  await app.page.evaluate(() => window.previewTools.services.notifier.state.setState({ permission: 'denied' }));
  await app.button(t('calendar.moveToToday')).waitFor();
  await app.inspect('day-missed');
  await app.text(LONG_NAME).first().click();
  await app.text(t('reminders.trouble.notifications')).waitFor();
  await app.inspect('workout-form');
  await app.button(t('common.delete')).click();
  await app.dialog.waitFor();
  await app.inspect('delete-plans');
  await app.button(t('common.cancel')).click();
  await app.button(t('workoutForm.saveAsTemplate')).click();
  await app.field(t('common.name')).fill('');
  await app.field(t('workoutForm.duration')).fill('');
  await app.save();
  await app.inspect('template-form-error');
  await app.pickerField(t('activities.field')).click();
  await app.text(t('activities.recent')).waitFor();
  await app.inspect('activity-picker');
  await app.button(t('activities.create')).click();
  await app.inspect('activity-type-form');

  await app.open('/settings');
  await app.button(new RegExp(`^${t('activities.title')}`)).click();
  await app.text(t('activities.builtin')).waitFor();
  await app.inspect('activity-types');
});
