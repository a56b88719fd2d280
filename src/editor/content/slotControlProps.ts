/** The props that the controls of one slot share. */
import type { BindingRequest } from "../../components/bindingRoutes";
import type { Connection } from "../../core/schema/connection";
import type { Slot } from "../../core/schema/slot";
import type { ResolvedSlot } from "../../core/slots/resolvedSlot";
import type { SlotIssue } from "../../core/slots/slotIssues";
import type { SlotChange } from "./slotEdits";

export type SlotControlProps = {
  label: string;
  slot: Slot;
  resolvedSlot: ResolvedSlot;
  issue: SlotIssue | undefined;
  /** `undefined` for a typed slot. */
  connection: Connection | undefined;
  /** Applies `change` as an undo step of its own. */
  onChange: (change: SlotChange) => void;
  /** Applies a keystroke; those before the next `onBlur` are one undo step. */
  onType: (change: SlotChange) => void;
  onBlur: () => void;
  /** Opens the Field Picker, after the Connection Picker when the slot has no connection. */
  onPickField: (mode: BindingRequest["mode"]) => void;
  onPickConnection: () => void;
};
