export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

/** The props of a control that picks one of a few options. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
