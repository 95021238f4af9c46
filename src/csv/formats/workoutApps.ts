import { minutesBetween } from '../../dates';
import { TRANSLATIONS } from '../../i18n/translations';
import { ANYTHING, byShape, DATE_AND_TIME, FIGURE } from './byShape';
import { earlyStrava, strava } from './strava';
import type { WorkoutFormat } from './types';
import { readUnstatedDistance } from './unstatedDistance';

const STRENGTH_TRAINING = TRANSLATIONS.en.activityNames['strength-training'];

const garmin: WorkoutFormat = {
  subject: 'workouts',
  source: 'Garmin Connect',
  signs: ['Favorite', 'Избранное', 'Favorito', 'Favori', 'Favorit', 'Preferito', 'Aerobic TE', 'Best Lap Time'],
  required: {
    start: ['Date', 'Дата', 'Fecha', 'Datum', 'Data'],
    type: [
      'Activity Type',
      'Тип занятия',
      'Tipo de actividad',
      'Type d’activité',
      'Aktivitätstyp',
      'Tipo di attività',
      'Tipo de atividade',
    ],
    duration: ['Time', 'Total Time', 'Время', 'Tiempo', 'Durée', 'Temps', 'Zeit', 'Tempo'],
  },
  optional: {
    note: ['Title', 'Название', 'Título', 'Titre', 'Titel', 'Titolo'],
    distance: ['Distance', 'Расстояние', 'Distancia', 'Distanz', 'Distanza'],
  },
  translate: byShape({
    'Activity Type': /^\D/,
    Date: DATE_AND_TIME,
    Favorite: /^\D+$/,
    Title: ANYTHING,
    Distance: FIGURE,
    Calories: FIGURE,
    Time: /^\s*(\d+:\d\d|--)/,
  }),
  read(row) {
    const { date, startTime } = row.start('start');
    const durationMin = row.minutes('duration');
    const distanceKm = readUnstatedDistance(row, durationMin);
    return { date, startTime, durationMin, distanceKm, typeName: row.text('type'), note: row.text('note') };
  },
};

const strong: WorkoutFormat = {
  subject: 'workouts',
  source: 'Strong',
  signs: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série'],
  required: {
    start: ['Date', 'Datum'],
    duration: ['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer', 'Durée'],
  },
  optional: { note: ['Workout Name', 'Nom de l’entraînement'] },
  hasRowPerSet: true,
  translate: byShape({
    Date: DATE_AND_TIME,
    'Workout Name': ANYTHING,
    Duration: /^\s*\d+\s*[^\s\d.,:/%-]/,
    'Exercise Name': /\D/,
    'Set Order': /^\s*\S{1,2}$/,
    Weight: /^[\d.,\s-]*$/,
    Reps: FIGURE,
    Distance: FIGURE,
    Seconds: FIGURE,
  }),
  read: (row) => ({
    ...row.start('start'),
    durationMin: row.minutes('duration', 'seconds'),
    typeName: STRENGTH_TRAINING,
    note: row.text('note'),
  }),
};

const hevy: WorkoutFormat = {
  subject: 'workouts',
  source: 'Hevy',
  signs: ['exercise_title', 'set_index'],
  required: { start: ['start_time'], end: ['end_time'] },
  optional: { note: ['title'] },
  hasRowPerSet: true,
  read: (row) => ({
    ...row.start('start'),
    durationMin: minutesBetween(row.dateTime('start'), row.dateTime('end')),
    typeName: STRENGTH_TRAINING,
    note: row.text('note'),
  }),
};

export const WORKOUT_APPS = [strava, earlyStrava, garmin, strong, hevy];
