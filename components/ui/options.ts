export type Option<Value> = { value: Value; label: string; description?: string };

/** The props of a control that selects one of several options. */
export type OptionControlProps<Value> = {
  /** Names the control for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
