/** The Connection Picker: a sheet that leads to the Field Picker, or first to a new connection. */
import { router, type Href } from "expo-router";
import type { ReactNode } from "react";

import {
  getFieldPickerHref,
  getNewConnectionHref,
  type BindingRequest,
} from "../../components/bindingRoutes";
import { Button } from "../../components/Button";
import { ListCard } from "../../components/Card";
import { ConnectionRow } from "../../components/ConnectionRow";
import { Sheet } from "../../components/Sheet";
import type { Connection } from "../../core/schema/connection";

type ConnectionPickerProps = {
  connections: Connection[];
  /** `null` closes the sheet. */
  request: BindingRequest | null;
  onClose: () => void;
};

export function ConnectionPicker({
  connections,
  request,
  onClose,
}: ConnectionPickerProps): ReactNode {
  function openRoute(getHref: (request: BindingRequest) => Href): void {
    onClose();
    if (request) router.navigate(getHref(request));
  }

  return (
    <Sheet title="Choose a connection" isOpen={request !== null} onClose={onClose}>
      <ListCard>
        {connections.map((connection) => (
          <ConnectionRow
            key={connection.id}
            connection={connection}
            onPress={() =>
              openRoute((openRequest) => getFieldPickerHref(openRequest, connection.id))
            }
          />
        ))}
      </ListCard>
      <Button
        label="Add a connection"
        icon="plus"
        variant="secondary"
        onPress={() => openRoute(getNewConnectionHref)}
      />
    </Sheet>
  );
}
