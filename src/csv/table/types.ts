/** What a column holds, whatever the file calls it. */
export type Column =
  | 'id'
  | 'date'
  | 'start'
  | 'end'
  | 'zone'
  | 'endZone'
  | 'kind'
  | 'rating'
  | 'note'
  | 'type'
  | 'icon'
  | 'duration'
  | 'movingTime'
  | 'distance'
  | 'metres'
  | 'km'
  | 'miles'
  | 'status'
  | 'template'
  | 'reminder'
  | 'created'
  | 'updated'
  | 'indicator'
  | 'value'
  | 'unit';

export type ByColumn<Value> = Partial<Record<Column, Value>>;

export interface CsvRow {
  /** As a spreadsheet counts it. */
  number: number;
  cells: ByColumn<string>;
  /** Set when the cells cannot be trusted to be in their columns. */
  problem?: string;
}

export interface CsvTable {
  delimiter: string;
  headers: ByColumn<string>;
  rows: CsvRow[];
}

/** How to recognise a file and find its cells. Headers are compared by `nameKey`. */
export interface Layout {
  source: string;
  /** A header with any one of these names may be this format's. */
  signs: string[];
  /** Each column's names, the preferred one first. A name that the header repeats is "Name.1" the second time. */
  required: ByColumn<string[]>;
  optional?: ByColumn<string[]>;
  /** For a language whose names are not listed: the English header, when the first row has this format's shape. */
  translate?(header: string[], firstRow: string[]): string[] | null;
  /** The table is one of several, each under a title. */
  hasSections?: boolean;
  /** People type it, or it is our own export: rows may be short, and line ends within text are kept. */
  isOwn?: boolean;
}
