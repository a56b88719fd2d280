/** Supplies the saved connection to a screen that has a `connectionId` route parameter. */
import { useIsFocused, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "../components/EmptyState";
import { goBack } from "../components/goBack";
import { Screen } from "../components/Screen";
import type { Connection } from "../core/schema/connection";
import { selectConnection } from "../store/connectionsSlice";
import { useAppSelector } from "../store/hooks";

type ConnectionRouteProps = { children: (connection: Connection) => ReactNode };

export function ConnectionRoute({ children }: ConnectionRouteProps): ReactNode {
  const { connectionId } = useLocalSearchParams<{ connectionId: string }>();
  const connection = useAppSelector((state) => selectConnection(state, connectionId));
  const isFocused = useIsFocused();
  if (connection) return children(connection);
  return (
    <Screen title="Connection">
      {isFocused && (
        <EmptyState
          icon="trash-2"
          title="This connection was deleted"
          message="You can add it again from the Connections tab."
          action={{ label: "Go back", onPress: goBack }}
        />
      )}
    </Screen>
  );
}
