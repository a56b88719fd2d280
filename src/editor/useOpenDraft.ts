import { useNavigation, useRoute } from "expo-router";
import find from "lodash/find";
import { useLayoutEffect } from "react";

import { closeDraft, openDraft } from "../store/draftThunks";
import { useAppDispatch } from "../store/hooks";

/**
 * Keeps the draft of `designId` open for as long as the stack has a route for it. `isDraftOwner` is
 * false when an Editor lower in the stack has the same draft, so that leaving this one discards nothing.
 */
export function useOpenDraft(designId: string): { isDraftOwner: boolean } {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { key, name } = useRoute();

  useLayoutEffect(() => {
    dispatch(openDraft(designId));
    return () => {
      // An error boundary also unmounts the Editor, and its retry must find the draft.
      const remainingRoute = find(navigation.getState()?.routes, { name, params: { designId } });
      if (!remainingRoute) dispatch(closeDraft(designId));
    };
  }, [designId, dispatch, name, navigation]);

  const firstRoute = find(navigation.getState()?.routes, { name, params: { designId } });
  return { isDraftOwner: !firstRoute || firstRoute.key === key };
}
