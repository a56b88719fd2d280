/** Opens the Paywall for an action that needs a subscription, and repeats the action afterwards. */
import { router, useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef } from "react";

import { selectCanCreateDesign } from "../store/billingSlice";
import { useAppStore } from "../store/hooks";
import type { PaywallResult, ThunkResult } from "../store/thunkTypes";

export type GatedResult = ThunkResult | PaywallResult;
type GatedAction = () => GatedResult | Promise<GatedResult>;

/**
 * Returns a function that runs `action`. After a `paywall` result it opens the Paywall, and runs
 * `action` once more when the calling screen regains focus with an entitlement.
 */
export function useSubscriptionGate(): (action: GatedAction) => Promise<void> {
  const store = useAppStore();
  const navigation = useNavigation();
  const pendingActionRef = useRef<GatedAction | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (selectCanCreateDesign(store.getState())) void pendingAction?.();
    }, [store]),
  );

  return async (action) => {
    const { status } = await action();
    if (status !== "paywall" || !navigation.isFocused()) return;
    pendingActionRef.current = action;
    router.navigate("/paywall");
  };
}
