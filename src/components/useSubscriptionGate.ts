/** Defers an action that creates a design until the user may create one. */
import { router, useFocusEffect } from "expo-router";
import { useRef } from "react";

import { selectCanCreateDesign } from "../store/billingSlice";
import { useAppSelector } from "../store/hooks";

/**
 * Returns a function that runs `action` now, or opens the Paywall and runs `action` when the
 * calling screen regains focus with an entitlement.
 */
export function useSubscriptionGate(): (action: () => void) => void {
  const canCreateDesign = useAppSelector(selectCanCreateDesign);
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(() => {
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = null;
    if (canCreateDesign) pendingAction?.();
  });

  return (action) => {
    if (canCreateDesign) return action();
    pendingActionRef.current = action;
    router.navigate("/paywall");
  };
}
