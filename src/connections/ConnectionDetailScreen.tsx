/** One connection: its status, its data, how that data is read, and the widgets that it powers. */
import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton, Button } from "../components/Button";
import { Card, ListCard } from "../components/Card";
import { ConnectionRow, useElapsedTimeText } from "../components/ConnectionRow";
import { Screen } from "../components/Screen";
import { ScreenScroll } from "../components/ScreenScroll";
import { Section } from "../components/Section";
import { Spinner } from "../components/Spinner";
import type { Connection } from "../core/schema/connection";
import { parseHttpUrl } from "../core/sources/httpUrl";
import { selectIsConnectionRefreshing } from "../store/connectionsSlice";
import { useConnectionData } from "../store/contentHooks";
import { selectDesignsByConnection } from "../store/designsSlice";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { refreshConnection } from "../store/refreshThunks";
import { ConnectionRoute } from "./ConnectionRoute";
import { DeleteConnectionButton } from "./DeleteConnectionButton";
import { DesignList } from "./DesignList";
import { FetchErrorBanner } from "./FetchErrorBanner";
import { ReadOptionsSection } from "./ReadOptionsSection";
import { describeSnapshot, SnapshotPreview } from "./snapshot/SnapshotPreview";

const NO_DESIGNS_TEXT = "None yet. In a design's Content tab, choose Column, Cell or Fixed.";

function describeSource({ type, url, sheetTabName }: Connection): string {
  if (type === "sheet") return sheetTabName ? `Tab “${sheetTabName}”` : "Google Sheets";
  return parseHttpUrl(url)?.host ?? url;
}

function ConnectionDetail({ connection }: { connection: Connection }): ReactNode {
  const dispatch = useAppDispatch();
  const { id } = connection;
  const { parsedSnapshot, fetchedAt, isLoading } = useConnectionData(id);
  const isRefreshing = useAppSelector((state) => selectIsConnectionRefreshing(state, id));
  const designs = useAppSelector((state) => selectDesignsByConnection(state, id));
  const snapshotAgeText = useElapsedTimeText(fetchedAt);

  return (
    <Screen
      title={connection.name}
      actions={
        <IconButton
          label="Edit"
          icon="edit-2"
          onPress={() => router.navigate(`/connection/${id}/edit`)}
        />
      }
      footer={
        <Button
          label="Refresh"
          icon="refresh-cw"
          isBusy={isRefreshing}
          onPress={() => dispatch(refreshConnection(id))}
        />
      }
    >
      <ScreenScroll>
        <Section title="Status">
          <ListCard>
            <ConnectionRow connection={connection} title={describeSource(connection)} />
          </ListCard>
          <FetchErrorBanner connection={connection} />
        </Section>
        {isLoading && (
          <Card>
            <Spinner />
          </Card>
        )}
        {parsedSnapshot && (
          <Section
            title={`Data · ${describeSnapshot(parsedSnapshot)}`}
            footer={
              connection.lastStatus === "error"
                ? `Widgets keep showing this data, fetched ${snapshotAgeText}.`
                : undefined
            }
          >
            <SnapshotPreview parsedSnapshot={parsedSnapshot} readOptions={connection} />
          </Section>
        )}
        <Section
          title="Widgets it powers"
          footer={designs.length === 0 ? NO_DESIGNS_TEXT : undefined}
        >
          <DesignList
            designs={designs}
            onOpen={(design) => router.navigate(`/design/${design.id}`)}
          />
        </Section>
        {parsedSnapshot && (
          <ReadOptionsSection connection={connection} parsedSnapshot={parsedSnapshot} />
        )}
        <DeleteConnectionButton connection={connection} designs={designs} />
      </ScreenScroll>
    </Screen>
  );
}

export function ConnectionDetailScreen(): ReactNode {
  return (
    <ConnectionRoute>
      {(connection) => <ConnectionDetail connection={connection} />}
    </ConnectionRoute>
  );
}
