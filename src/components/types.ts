export interface Option<Value> {
  value: Value;
  label: string;
}

/** One value out of a few. */
export interface Choice<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
