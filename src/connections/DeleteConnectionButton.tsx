/** Deletes a connection after a warning that lists the designs that lose their data. */
import { useState, type ReactNode } from "react";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { formatCount } from "../components/formatCount";
import { goBack } from "../components/goBack";
import type { Connection } from "../core/schema/connection";
import type { Design } from "../core/schema/design";
import { deleteConnection } from "../store/connectionThunks";
import { useAppDispatch } from "../store/hooks";
import { DesignList } from "./DesignList";

type DeleteConnectionButtonProps = { connection: Connection; designs: Design[] };

export function DeleteConnectionButton({
  connection,
  designs,
}: DeleteConnectionButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    const result = await dispatch(deleteConnection(connection.id));
    setIsDeleting(false);
    if (result.status === "error") setError(result.message);
    else goBack();
  }

  return (
    <>
      <Button label="Delete connection" variant="destructive" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        title={`Delete “${connection.name}”?`}
        message={
          designs.length === 0
            ? "No saved widget uses this connection."
            : `It powers ${formatCount(designs.length, "widget")}. The values that come from it will be left empty for you to type.`
        }
        confirmLabel="Delete"
        isOpen={isOpen}
        isBusy={isDeleting}
        onClose={() => setIsOpen(false)}
        onConfirm={confirmDeletion}
      >
        <DesignList designs={designs} />
        {error !== null && <Banner tone="danger" message={error} />}
      </ConfirmSheet>
    </>
  );
}
