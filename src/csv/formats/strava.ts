import type { RowReader } from '../cells/RowReader';
import type { WorkoutFormat } from './types';
import { metresToKm, readUnstatedDistance } from './unstatedDistance';

function readDistance(row: RowReader, minutes: number): number | null {
  if (!row.readings('metres')[0]) {
    return readUnstatedDistance(row, minutes);
  }
  const metres = row.number('metres') ?? 0;
  // Both columns are called Distance, so only their sizes show that a spreadsheet has swapped them.
  const isSwapped = parseFloat(row.raw('distance')) > metres * 100;
  return metresToKm(isSwapped ? (row.number('distance') ?? 0) : metres);
}

const read: WorkoutFormat['read'] = (row) => {
  const { date, startTime } = row.start('start', { isUtc: true });
  const movingMin = row.value('movingTime') === null ? 0 : row.minutes('movingTime', 'seconds');
  // A few seconds of movement are not made good by an elapsed time, which can run for days.
  const durationMin = movingMin || row.readings('movingTime')[0] ? movingMin : row.minutes('duration', 'seconds');
  const distanceKm = readDistance(row, durationMin);
  return { date, startTime, durationMin, distanceKm, typeName: row.text('type'), note: row.text('note') };
};

const LEADING_COLUMNS = [
  'Activity ID',
  'Activity Date',
  'Activity Name',
  'Activity Type',
  '',
  'Elapsed Time',
  'Distance',
];
const ELAPSED_POSITION = LEADING_COLUMNS.indexOf('Elapsed Time');

const DATE_NAMES = [
  'Activity Date',
  'Дата тренировки',
  'Fecha de la actividad',
  'Date de l’activité',
  'Aktivitätsdatum',
  'Data dell’attività',
  'Data da atividade',
];

export const strava: WorkoutFormat = {
  subject: 'workouts',
  source: 'Strava',
  signs: DATE_NAMES,
  required: {
    start: DATE_NAMES,
    type: [
      'Activity Type',
      'Тип активности',
      'Tipo de actividad',
      'Type d’activité',
      'Aktivitätsart',
      'Tipo attività',
      'Tipo de atividade',
    ],
    duration: [
      'Elapsed Time',
      'Общее время',
      'Tiempo transcurrido',
      'Temps écoulé',
      'Verstrichene Zeit',
      'Tempo trascorso',
      'Tempo decorrido',
      'Moving Time',
    ],
  },
  optional: {
    note: [
      'Activity Name',
      'Название тренировки',
      'Nombre de la actividad',
      'Nom de l’activité',
      'Name der Aktivität',
      'Nome attività',
      'Nome da atividade',
    ],
    movingTime: [
      'Moving Time',
      'Время в движении',
      'Tiempo en movimiento',
      'Durée de déplacement',
      'Temps de déplacement',
      'Bewegungszeit',
      'Tempo in movimento',
      'Tempo de movimentação',
      'Tempo em movimento',
    ],
    distance: ['Distance', 'Расстояние', 'Distancia', 'Distanz', 'Distanza'],
    metres: ['Distance.1', 'Дистанция', 'Расстояние.1', 'Distancia.1', 'Distanz.1', 'Distanza.1'],
  },
  // In every language the elapsed time comes a second time, followed by the moving time and the metres.
  translate(header, [id = '', date = '']) {
    const again = header.lastIndexOf(header[ELAPSED_POSITION]);
    if (again < LEADING_COLUMNS.length || !header[again] || !/^\d{6,}$/.test(id) || !/\d:\d\d/.test(date)) {
      return null;
    }
    return Object.assign([...LEADING_COLUMNS], { [again + 1]: 'Moving Time', [again + 2]: 'Distance' });
  },
  read,
};

/** The archive's layout until 2019. */
export const earlyStrava: WorkoutFormat = {
  subject: 'workouts',
  source: 'Strava',
  signs: ['commute'],
  required: { start: ['date'], type: ['type'], duration: ['elapsed_time'] },
  optional: { note: ['name'], movingTime: ['moving_time'], metres: ['distance'] },
  read,
};
