// Exports write the first name of each column. People keep those files, so a name is never taken away.

// Not plain "ID": the row numbers of two unrelated spreadsheets would make one look like a copy of the other.
const id = ['Duskstride ID'];
const date = ['Date', 'Night date', 'Дата', 'Fecha', 'Datum', 'Data', 'Day'];
const note = ['Note', 'Notes', 'Comment', 'Comments', 'Заметка', 'Nota', 'Notiz'];

export const NIGHT_COLUMNS = {
  required: { start: ['Bedtime'], end: ['Wake time', 'Wake-up time', 'Woke up', 'Wake up', 'Wake'] },
  optional: { id, date, rating: ['Rating'], note },
};

export const WORKOUT_COLUMNS = {
  required: {
    date,
    type: ['Activity', 'Activity type', 'Sport', 'Type'],
    duration: ['Duration (min)', 'Duration (minutes)', 'Minutes', 'Duration'],
  },
  optional: {
    id,
    start: ['Start time', 'Start', 'Time'],
    km: ['Distance (km)', 'km'],
    miles: ['Distance (mi)', 'Distance (miles)', 'Miles'],
    metres: ['Distance (m)'],
    distance: ['Distance'],
    status: ['Status'],
    note,
    template: ['Template'],
    reminder: ['Reminder'],
    icon: ['Custom activity icon'],
    created: ['Created'],
    updated: ['Updated'],
  },
};

export const VALUE_COLUMNS = {
  required: { date, indicator: ['Indicator'], value: ['Value'] },
  optional: { id, unit: ['Unit'] },
};
