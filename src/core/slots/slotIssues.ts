/** What can be wrong with a slot, and which control in the Editor settles it. */

export type SlotRemedy =
  | "selector"
  | "targetSelector"
  | "typedValue"
  | "aggregate"
  | "format"
  | "connection"
  | "decimalSeparator"
  | "dateOrder"
  | "hasTotalsRow";

/** Severity and default remedy by code. With a notice, the slot still shows what the data says. */
const ISSUE_TYPES = {
  "missing-connection": ["error", "connection"],
  "invalid-selector": ["error", "selector"],
  "missing-field": ["error", "selector"],
  "formula-error": ["error", null],
  "not-a-value": ["error", "selector"],
  "not-a-number": ["error", "selector"],
  "not-a-date": ["error", "selector"],
  "ambiguous-number": ["error", "decimalSeparator"],
  "ambiguous-date": ["error", "dateOrder"],
  "mixed-units": ["error", null],
  "invalid-aggregate": ["error", "aggregate"],
  "invalid-format": ["notice", "format"],
  empty: ["notice", "selector"],
  "incomparable-rows": ["notice", null],
  "skipped-text": ["notice", null],
  "possible-total": ["notice", "hasTotalsRow"],
} as const;

const MAX_QUOTED_LENGTH = 40;

export type SlotIssue = {
  code: keyof typeof ISSUE_TYPES;
  message: string;
  severity: "error" | "notice";
  /** `null` when only a change to the data helps. */
  remedy: SlotRemedy | null;
};

export function createIssue(code: SlotIssue["code"], message: string): SlotIssue {
  const [severity, remedy] = ISSUE_TYPES[code];
  return { code, message, severity, remedy };
}

/** Ends the resolution of one slot. It never leaves `resolveSlots`. */
export class SlotError extends Error {
  readonly issue: SlotIssue;

  constructor(code: SlotIssue["code"], message: string) {
    super(message);
    this.issue = createIssue(code, message);
  }
}

/** Returns the result of `compute`, or the SlotError that it throws. */
export function catchSlotError<Result>(compute: () => Result): Result | SlotError {
  try {
    return compute();
  } catch (error) {
    if (error instanceof SlotError) return error;
    throw error;
  }
}

/** True when the response failed to deliver the value, so that the last good value applies. */
export function isBadResponse(issue: SlotIssue | null): boolean {
  return issue?.code === "missing-field" || issue?.code === "formula-error";
}

/** Shortens `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function limitLength(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}

export function quoteText(text: string): string {
  return `“${limitLength(text, MAX_QUOTED_LENGTH).replace(/\s+/g, " ")}”`;
}
