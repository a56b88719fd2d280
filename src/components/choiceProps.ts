/** The props that every single-choice control takes. */

export type ChoiceOption<Value> = { value: Value; label: string; detail?: string };

export type ChoiceProps<Value> = {
  /** Names the group for VoiceOver. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
};
