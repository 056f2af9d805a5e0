export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that picks one of a few options. */
export interface ChoiceProps<Value, Item = Option<Value>> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Item[];
  value: Value;
  onChange: (value: Value) => void;
}
