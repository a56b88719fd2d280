/** "Delete all data", with its confirmation and its result. */
import { useFocusEffect } from "expo-router";
import { type ReactNode, useState, useTransition } from "react";

import { Banner } from "../components/Banner";
import { ListCard } from "../components/Card";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { ListRow } from "../components/ListRow";
import { Section } from "../components/Section";
import { useAppDispatch } from "../store/hooks";
import { deleteAllData } from "../store/lifecycleThunks";
import type { ThunkResult } from "../store/thunkTypes";

export function DataSection(): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [result, setResult] = useState<ThunkResult | null>(null);
  const [isDeleting, startTransition] = useTransition();

  useFocusEffect(() => () => setResult(null));

  function startDeletion(): void {
    startTransition(async () => {
      const deletionResult = await dispatch(deleteAllData());
      setResult(deletionResult);
      setIsConfirming(deletionResult.status === "error");
    });
  }

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          icon="trash-2"
          tone="danger"
          title="Delete all data"
          detail={result?.status === "ok" ? "All data was deleted." : undefined}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        title="Delete all data?"
        message="This permanently removes every design, connection, saved value, photo and secret from Inlay, and empties your Home Screen widgets. It doesn't cancel a subscription or give back the free design."
        confirmLabel="Delete everything"
        isOpen={isConfirming}
        isBusy={isDeleting}
        onClose={() => setIsConfirming(false)}
        onConfirm={startDeletion}
      >
        {result?.status === "error" && <Banner tone="danger" message={result.message} />}
      </ConfirmSheet>
    </Section>
  );
}
