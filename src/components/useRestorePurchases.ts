/** The Restore action that the Paywall and Settings share. */
import { type ComponentProps, useTransition } from "react";

import { restorePurchases } from "../store/billingThunks";
import { useAppDispatch } from "../store/hooks";
import type { Banner } from "./Banner";

export type Notice = ComponentProps<typeof Banner>;

export function useRestorePurchases(setNotice: (notice: Notice | null) => void): {
  isRestoring: boolean;
  startRestore: () => void;
} {
  const dispatch = useAppDispatch();
  const [isRestoring, startTransition] = useTransition();

  function startRestore(): void {
    setNotice(null);
    startTransition(async () => {
      const result = await dispatch(restorePurchases());
      if (result.status === "error") setNotice({ tone: "danger", message: result.message });
      else if (result.entitlement.active)
        setNotice({ tone: "success", message: "Subscription restored" });
      else setNotice({ message: "This Apple Account has no active Inlay subscription." });
    });
  }

  return { isRestoring, startRestore };
}
