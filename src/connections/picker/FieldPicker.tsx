/** The Field Picker: the user taps a value in a connection's table or tree to bind a slot to it. */
import { selectionAsync } from "expo-haptics";
import { useNavigation } from "expo-router";
import { useDeferredValue, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "../../components/Banner";
import type { BindingRequest } from "../../components/bindingRoutes";
import { Button, IconButton } from "../../components/Button";
import { goBack } from "../../components/goBack";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/TextField";
import { selectIsConnectionRefreshing } from "../../store/connectionsSlice";
import { draftEdited } from "../../store/draftsSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { refreshConnection } from "../../store/refreshThunks";
import { SCREEN_MARGIN_PT } from "../../styles/tokens";
import type { SnapshotLocation } from "../snapshot/snapshotLocation";
import { SnapshotView } from "../snapshot/SnapshotView";
import type { BindingContext } from "./bindSlot";
import { SelectionPanel } from "./SelectionPanel";
import { TypedFieldButton } from "./TypedFieldButton";
import { useFieldPicker } from "./useFieldPicker";

const PROMPTS = {
  sheet: {
    column: "Tap the top of a column, or one cell.",
    cell: "Tap a cell, or the top of a column.",
    fixed: "Tap a value. Inlay finds it by the name on its left, wherever it moves.",
    target: "Tap the cell that holds the target.",
  },
  json: {
    column: "Tap a list, or a value inside one.",
    cell: "Tap the value to show.",
    fixed: "Tap a value. Inlay finds it by its name.",
    target: "Tap the value that is the target.",
  },
};

type FieldPickerProps = {
  context: BindingContext;
  mode: BindingRequest["mode"];
  slotLabel: string;
};

export function FieldPicker({ context, mode, slotLabel }: FieldPickerProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { slot } = context;
  const { connection, parsedSnapshot } = context.data;
  const picker = useFieldPicker(context, mode);
  const isRefreshing = useAppSelector((state) =>
    selectIsConnectionRefreshing(state, connection.id),
  );
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const promptMode = slot.kind === "list" || slot.kind === "series" ? "column" : mode;

  function selectLocation(location: SnapshotLocation): void {
    void selectionAsync();
    Keyboard.dismiss();
    picker.pickLocation(location);
  }

  function changeQuery(text: string): void {
    setQuery(text);
    if (text === "") picker.revealSelection();
  }

  function selectTypedField(text: string): boolean {
    setQuery("");
    return picker.pickTypedField(text);
  }

  function applySelection(): void {
    // A second tap during the transition would also close the Editor.
    if (!navigation.isFocused()) return;
    dispatch(draftEdited({ design: picker.candidate }));
    goBack();
  }

  const actions = (
    <>
      <IconButton
        label="Refresh"
        icon="refresh-cw"
        disabled={isRefreshing}
        onPress={() => dispatch(refreshConnection(connection.id))}
      />
      <TypedFieldButton
        connectionType={connection.type}
        selector={picker.selection?.choice.selector ?? ""}
        onSubmit={selectTypedField}
      />
    </>
  );
  const footer = (
    <>
      <SelectionPanel
        picker={picker}
        slotKey={slot.key}
        connection={connection}
        prompt={PROMPTS[connection.type][promptMode]}
      />
      <Button
        label={mode === "target" ? "Use as the target" : `Use for ${slotLabel}`}
        disabled={picker.selection === null}
        onPress={applySelection}
      />
    </>
  );

  return (
    <Screen title={connection.name} actions={actions} footer={footer}>
      <View style={styles.content}>
        {connection.lastError !== null && (
          <Banner tone="warning" message={`${connection.lastError}. Showing saved data.`} />
        )}
        <SearchField label="Search the data" value={query} onChangeText={changeQuery} />
        <SnapshotView
          parsedSnapshot={parsedSnapshot}
          readOptions={connection}
          query={deferredQuery}
          selection={picker.markedLocation}
          scrollTarget={picker.scrollTarget}
          onSelect={selectLocation}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 10, paddingBottom: 10, paddingHorizontal: SCREEN_MARGIN_PT },
});
