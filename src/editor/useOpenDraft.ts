import { useNavigation, useRoute } from "expo-router";
import some from "lodash/some";
import { useLayoutEffect } from "react";

import { closeDraft, openDraft } from "../store/draftThunks";
import { useAppDispatch } from "../store/hooks";

/** Keeps the draft of `designId` open for as long as the stack has a route for it. */
export function useOpenDraft(designId: string): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { name } = useRoute();

  useLayoutEffect(() => {
    dispatch(openDraft(designId));
    return () => {
      // An error boundary also unmounts the Editor, and its retry must find the draft.
      const isRouteInStack = some(navigation.getState()?.routes, { name, params: { designId } });
      if (!isRouteInStack) dispatch(closeDraft(designId));
    };
  }, [designId, dispatch, name, navigation]);
}
