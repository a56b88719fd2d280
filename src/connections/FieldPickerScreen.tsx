/** The Field Picker's route: it finds the slot and waits for the connection's data. */
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { BindingRequest } from "../components/bindingRoutes";
import { Button } from "../components/Button";
import { DraftRoute } from "../components/DraftRoute";
import { Screen } from "../components/Screen";
import { ScreenScroll } from "../components/ScreenScroll";
import { Spinner } from "../components/Spinner";
import { getSlotDefinitions, getVisibleSlots } from "../core/design/slotDefinitions";
import type { Connection } from "../core/schema/connection";
import type { Design } from "../core/schema/design";
import { useConnectionData, useWidgetContent } from "../store/contentHooks";
import { useAppDispatch } from "../store/hooks";
import { refreshConnection } from "../store/refreshThunks";
import { ConnectionRoute } from "./ConnectionRoute";
import { FetchErrorBanner } from "./FetchErrorBanner";
import { FieldPicker } from "./picker/FieldPicker";

function FieldPickerLoader({
  draft,
  connection,
}: {
  draft: Design;
  connection: Connection;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { slotKey, mode } = useLocalSearchParams<BindingRequest>();
  const { design } = useWidgetContent(draft);
  const slots = getVisibleSlots(design);
  const slot = slots.find(({ key }) => key === slotKey);
  const { parsedSnapshot, isLoading } = useConnectionData(connection.id);
  const previous = useConnectionData(slot?.connectionId ?? null);
  if (!slot) return <Redirect href={`/design/${draft.id}`} />;

  if (!parsedSnapshot) {
    return (
      <Screen
        title={connection.name}
        footer={
          !isLoading && (
            <Button label="Try again" onPress={() => dispatch(refreshConnection(connection.id))} />
          )
        }
      >
        {isLoading ? (
          <View style={styles.loading}>
            <Spinner />
          </View>
        ) : (
          <ScreenScroll>
            <FetchErrorBanner connection={connection} />
          </ScreenScroll>
        )}
      </Screen>
    );
  }

  const previousData =
    previous.connection && previous.parsedSnapshot
      ? { connection: previous.connection, parsedSnapshot: previous.parsedSnapshot }
      : null;
  return (
    <FieldPicker
      context={{ draft, slots, slot, data: { connection, parsedSnapshot }, previousData }}
      mode={mode}
      slotLabel={getSlotDefinitions(design)[slots.indexOf(slot)].label}
    />
  );
}

export function FieldPickerScreen(): ReactNode {
  return (
    <DraftRoute>
      {(draft) => (
        <ConnectionRoute>
          {(connection) => <FieldPickerLoader draft={draft} connection={connection} />}
        </ConnectionRoute>
      )}
    </DraftRoute>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: "center" },
});
