// Distances and indicator values are decimal text. SQLite promises only 15 digits when it reads a number from JSON,
// and expo-sqlite on Android clamps large bound ones; text gives back exactly the number that was saved.
const VERSION_1 = `
CREATE TABLE ActivityType (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  icon TEXT NOT NULL,
  builtin INTEGER NOT NULL CHECK (builtin IN (0, 1)),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1))
) STRICT;

CREATE TABLE Template (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  activityTypeId TEXT NOT NULL REFERENCES ActivityType (id),
  defaultTime TEXT,
  durationMin INTEGER NOT NULL CHECK (durationMin > 0),
  distanceKm TEXT CHECK (CAST(distanceKm AS REAL) >= 0),
  "order" INTEGER NOT NULL
) STRICT;
CREATE INDEX TemplateByType ON Template (activityTypeId);

CREATE TABLE Workout (
  id TEXT NOT NULL PRIMARY KEY,
  date TEXT NOT NULL CHECK (length(date) = 10),
  startTime TEXT,
  durationMin INTEGER NOT NULL CHECK (durationMin > 0),
  distanceKm TEXT CHECK (CAST(distanceKm AS REAL) >= 0),
  activityTypeId TEXT NOT NULL REFERENCES ActivityType (id),
  templateId TEXT REFERENCES Template (id) ON DELETE SET NULL,
  status TEXT NOT NULL CHECK (status IN ('planned', 'done')),
  note TEXT NOT NULL,
  reminderAt TEXT,
  notificationId TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX WorkoutByDate ON Workout (date);
CREATE INDEX WorkoutByType ON Workout (activityTypeId);
CREATE INDEX WorkoutByTemplate ON Workout (templateId, date) WHERE templateId IS NOT NULL;
CREATE INDEX WorkoutWithReminder ON Workout (date) WHERE reminderAt IS NOT NULL;

CREATE TABLE SleepEntry (
  id TEXT NOT NULL PRIMARY KEY,
  nightDate TEXT NOT NULL UNIQUE CHECK (length(nightDate) = 10),
  bedtime TEXT NOT NULL,
  wakeTime TEXT NOT NULL,
  durationMin INTEGER NOT NULL CHECK (durationMin > 0),
  rating INTEGER CHECK (rating BETWEEN 1 AND 5),
  note TEXT NOT NULL
) STRICT;

CREATE TABLE Indicator (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  unit TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE IndicatorValue (
  id TEXT NOT NULL PRIMARY KEY,
  indicatorId TEXT NOT NULL REFERENCES Indicator (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (length(date) = 10),
  value TEXT NOT NULL
) STRICT;
CREATE INDEX IndicatorValueByIndicator ON IndicatorValue (indicatorId, date);
CREATE INDEX IndicatorValueByDate ON IndicatorValue (date);

CREATE TABLE LastRestore (
  onlyRow INTEGER PRIMARY KEY CHECK (onlyRow = 1),
  restoreId TEXT NOT NULL,
  settings TEXT NOT NULL
) STRICT;

CREATE TABLE KeptCopy (
  onlyRow INTEGER PRIMARY KEY CHECK (onlyRow = 1),
  keptAt TEXT NOT NULL,
  settings TEXT NOT NULL
) STRICT;
CREATE TABLE KeptActivityType AS SELECT * FROM ActivityType;
CREATE TABLE KeptTemplate AS SELECT * FROM Template;
CREATE TABLE KeptWorkout AS SELECT * FROM Workout;
CREATE TABLE KeptSleepEntry AS SELECT * FROM SleepEntry;
CREATE TABLE KeptIndicator AS SELECT * FROM Indicator;
CREATE TABLE KeptIndicatorValue AS SELECT * FROM IndicatorValue;
`;

/**
 * Entry N takes a database from `user_version` N to N + 1. A released entry is never edited. A change to a table's
 * columns is made to its Kept twin too.
 */
export const MIGRATIONS: readonly string[] = [VERSION_1];
