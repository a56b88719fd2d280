/** The Connections tab: every connection with its status. */
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { ListCard } from "../components/Card";
import { ConnectionRow } from "../components/ConnectionRow";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { ScreenScroll } from "../components/ScreenScroll";
import { selectIsOffline } from "../store/appSlice";
import { selectConnections } from "../store/connectionsSlice";
import { useAppSelector } from "../store/hooks";

export function ConnectionsScreen(): ReactNode {
  const connections = useAppSelector(selectConnections);
  const isOffline = useAppSelector(selectIsOffline);
  const openEditor = (): void => router.navigate("/connection/new");

  if (connections.length === 0) {
    return (
      <Screen isTab title="Connections">
        <EmptyState
          icon="link"
          title="Bring in your own data"
          message="Paste the link to a Google Sheet or a JSON endpoint. One connection can feed many widgets."
          action={{ label: "Add a connection", onPress: openEditor }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      title="Connections"
      actions={<Button isCompact label="Add" icon="plus" onPress={openEditor} />}
    >
      <ScreenScroll>
        {isOffline && (
          <Banner
            tone="warning"
            icon="wifi-off"
            message="Offline. Widgets keep their last values."
          />
        )}
        <ListCard>
          {connections.map((connection) => (
            <ConnectionRow
              key={connection.id}
              connection={connection}
              onPress={() => router.navigate(`/connection/${connection.id}`)}
            />
          ))}
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}
