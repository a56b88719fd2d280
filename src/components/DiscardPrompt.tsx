/** Intercepts navigation away from the screen while it has unsaved changes, and asks first. */
import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";

import { ConfirmSheet } from "./ConfirmSheet";

type DiscardPromptProps = { hasUnsavedChanges: boolean; message: string };

export function DiscardPrompt({ hasUnsavedChanges, message }: DiscardPromptProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
