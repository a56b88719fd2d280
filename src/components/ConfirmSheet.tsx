/** Asks before a destructive action. */
import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

type ConfirmSheetProps = SheetProps & {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isBusy,
  onConfirm,
  children,
  ...props
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...props}>
      <AppText tone="secondary">{message}</AppText>
      {children}
      <Button label={confirmLabel} variant="destructive" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} onPress={props.onClose} />
    </Sheet>
  );
}
