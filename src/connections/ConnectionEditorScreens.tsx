/** The two routes of the Connection Editor, and where each goes after Save. */
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { getFieldPickerHref, type BindingRequest } from "../components/bindingRoutes";
import { goBack } from "../components/goBack";
import { ConnectionRoute } from "./ConnectionRoute";
import { ConnectionEditor } from "./form/ConnectionEditor";

export function NewConnectionScreen(): ReactNode {
  const { designId, slotKey, mode } = useLocalSearchParams<Partial<BindingRequest>>();

  function leaveEditor(connectionId: string): void {
    if (designId && slotKey && mode)
      router.replace(getFieldPickerHref({ designId, slotKey, mode }, connectionId));
    else goBack();
  }

  return <ConnectionEditor onSaved={leaveEditor} />;
}

export function EditConnectionScreen(): ReactNode {
  return (
    <ConnectionRoute>
      {(connection) => <ConnectionEditor saved={connection} onSaved={goBack} />}
    </ConnectionRoute>
  );
}
