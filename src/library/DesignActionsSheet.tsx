/** The long-press menu of a design, with the confirmations of its actions. */
import { useState, type ReactNode } from "react";

import { ListCard } from "../components/Card";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { ListRow } from "../components/ListRow";
import { Sheet } from "../components/Sheet";
import { type GatedResult, useSubscriptionGate } from "../components/useSubscriptionGate";
import type { Design } from "../core/schema/design";
import { selectCanCreateDesign, selectEntitlement } from "../store/billingSlice";
import { deleteDesign, duplicateDesign } from "../store/designThunks";
import { useAppDispatch, useAppSelector } from "../store/hooks";

type DesignActionsSheetProps = {
  design: Design;
  isOpen: boolean;
  onClose: () => void;
  /** Receives the error message, or `null` on success. */
  onComplete: (errorMessage: string | null) => void;
};

export function DesignActionsSheet({
  design,
  isOpen,
  onClose,
  onComplete,
}: DesignActionsSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const runGatedAction = useSubscriptionGate();
  const isSubscribed = useAppSelector(selectEntitlement).active;
  const canCreateDesign = useAppSelector(selectCanCreateDesign);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const duplicateNote = canCreateDesign
    ? "The copy counts as your free design."
    : "Needs a subscription.";
  const allowanceNote =
    isSubscribed || design.isStarter ? "" : " Deleting it doesn't give back your free design.";

  function reportResult(result: GatedResult): GatedResult {
    onComplete(result.status === "error" ? result.message : null);
    return result;
  }

  return (
    <>
      <Sheet title={design.name} isOpen={isOpen} onClose={onClose}>
        <ListCard>
          <ListRow
            title="Duplicate"
            detail={isSubscribed ? undefined : duplicateNote}
            icon="copy"
            trailing={null}
            onPress={() => {
              onClose();
              void runGatedAction(() => dispatch(duplicateDesign(design.id)).then(reportResult));
            }}
          />
          <ListRow
            title="Delete"
            icon="trash-2"
            tone="danger"
            trailing={null}
            onPress={() => {
              onClose();
              setIsConfirmingDelete(true);
            }}
          />
        </ListCard>
      </Sheet>
      <ConfirmSheet
        title={`Delete “${design.name}”?`}
        message={`Any Home Screen widget that shows it will ask for another design.${allowanceNote}`}
        confirmLabel="Delete design"
        isOpen={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
        onConfirm={() => {
          setIsConfirmingDelete(false);
          void dispatch(deleteDesign(design.id)).then(reportResult);
        }}
      />
    </>
  );
}
