import core from './core.json';
import calendar from './calendar.json';
import workouts from './workouts.json';
import planning from './planning.json';
import reports from './reports.json';
import settings from './settings.json';
import phone from './phone.json';
import csv from './csv.json';

export default { ...core, ...calendar, ...workouts, ...planning, ...reports, ...settings, ...phone, ...csv };
