import { useNavigation } from "expo-router";
import { useLayoutEffect } from "react";

import { closeDraft, openDraft } from "../store/draftThunks";
import { useAppDispatch } from "../store/hooks";

/** Keeps the draft of `designId` open for as long as the stack has a route for it. */
export function useOpenDraft(designId: string): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useLayoutEffect(() => {
    dispatch(openDraft(designId));
    return () => {
      // An error boundary also unmounts the Editor, and its retry must find the draft.
      const isRouteInStack = navigation
        .getState()
        ?.routes.some(
          ({ params }) => params && "designId" in params && params.designId === designId,
        );
      if (!isRouteInStack) dispatch(closeDraft(designId));
    };
  }, [designId, dispatch, navigation]);
}
