/** The props of a control that edits one color continuously. */
export type ColorInputProps = {
  color: string;
  /** Receives each intermediate color. */
  onChange: (color: string) => void;
  /** Receives the final color of a drag or an entry. */
  onComplete: (color: string) => void;
};
