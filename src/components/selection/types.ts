interface SelectOption<Value> {
  value: Value;
  label: string;
}

export interface SingleSelectProps<Value> {
  /** Names the group for screen readers; not shown. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
