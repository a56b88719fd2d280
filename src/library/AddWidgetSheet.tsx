/** The one-time sheet that explains, after the first save, how to add the widget. */
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AddWidgetSteps } from "../components/AddWidgetSteps";
import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { Sheet } from "../components/Sheet";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectHasSeenAddWidgetSheet } from "../store/preferencesSlice";
import { markAddWidgetSheetSeen } from "../store/preferenceThunks";

export function AddWidgetSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const { savedDesignId } = useLocalSearchParams<{ savedDesignId?: string }>();
  const hasSeenSheet = useAppSelector(selectHasSeenAddWidgetSheet);

  function closeSheet(): void {
    router.setParams({ savedDesignId: undefined });
    void dispatch(markAddWidgetSheetSeen());
  }

  return (
    <Sheet
      title="Add it to your Home Screen"
      isOpen={!!savedDesignId && !hasSeenSheet}
      onClose={closeSheet}
    >
      <AppText tone="secondary">
        Your design is saved. Three steps put it on your Home Screen.
      </AppText>
      <AddWidgetSteps />
      <Button label="Got it" onPress={closeSheet} />
    </Sheet>
  );
}
