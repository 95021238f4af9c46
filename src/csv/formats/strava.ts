import type { RowReader } from '../cells/RowReader';
import type { WorkoutFormat } from './types';
import { metresToKm, readUnstatedDistance } from './unstatedDistance';

/** The reading of the metres that fits a rounded figure in kilometres, miles, metres or yards. */
const findMetres = (readings: number[], rounded = 0): number | undefined =>
  readings.find((metres) => [metres / 1000, metres].some((figure) => Math.abs(figure - rounded) <= rounded * 0.7));

/**
 * The second Distance is in metres, and the first is rounded, in a unit of its own. They are held against each other
 * because a spreadsheet may have swapped the two, or taken the metres' decimal point for a thousands mark.
 */
function readDistance(row: RowReader, minutes: number): number | null {
  const [first, second] = [row.readings('distance'), row.readings('metres')];
  const metres = first[0]
    ? (findMetres(second, first.at(-1)) ?? findMetres(first, second.at(-1)))
    : row.number('metres');
  return metres ? metresToKm(metres) : readUnstatedDistance(row, minutes);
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
