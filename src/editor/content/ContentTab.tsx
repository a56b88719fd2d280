/** The Editor's Content tab: the title and name, then the source and options of each visible slot. */
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import {
  getFieldPickerHref,
  getNewConnectionHref,
  type BindingRequest,
} from "../../components/bindingRoutes";
import { SampleBanner } from "../../components/SampleBanner";
import { TextField } from "../../components/TextField";
import { getSlotDefinitions, getVisibleSlots } from "../../core/design/slotDefinitions";
import type { Design } from "../../core/schema/design";
import type { Slot } from "../../core/schema/slot";
import { selectConnections } from "../../store/connectionsSlice";
import { useWidgetContent } from "../../store/contentHooks";
import { undoGroupEnded } from "../../store/draftsSlice";
import { editDraft } from "../../store/draftThunks";
import { findById } from "../../store/findById";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { ConnectionPicker } from "./ConnectionPicker";
import { SlotCard } from "./SlotCard";
import { changeSlot, type SlotChange } from "./slotEdits";

const MAX_NAME_LENGTH = 80;

const NAME_FIELDS = [
  { name: "title", label: "Title", placeholder: "On the widget" },
  { name: "name", label: "Design name", placeholder: "In your Library" },
] as const;

export function ContentTab({ draft }: { draft: Design }): ReactNode {
  const dispatch = useAppDispatch();
  const designId = draft.id;
  const { design, resolvedSlots, slotIssues } = useWidgetContent(draft);
  const connections = useAppSelector(selectConnections);
  const [pendingRequest, setPendingRequest] = useState<BindingRequest | null>(null);
  const definitions = getSlotDefinitions(design);
  const slots = getVisibleSlots(design);

  function endUndoGroup(): void {
    dispatch(undoGroupEnded(designId));
  }

  function editSlot(slot: Slot, change: SlotChange, undoGroup?: string): void {
    dispatch(editDraft(designId, (latest) => changeSlot(latest, slot, change), undoGroup));
  }

  function startBinding(request: BindingRequest, connectionId: string | undefined): void {
    Keyboard.dismiss();
    if (connectionId) router.navigate(getFieldPickerHref(request, connectionId));
    else if (connections.length === 0) router.navigate(getNewConnectionHref(request));
    else setPendingRequest(request);
  }

  return (
    <View style={styles.tab}>
      <SampleBanner design={design} />
      <View style={styles.names}>
        {NAME_FIELDS.map(({ name, ...texts }) => (
          <View key={name} style={styles.name}>
            <TextField
              {...texts}
              enterKeyHint="done"
              maxLength={MAX_NAME_LENGTH}
              value={draft[name]}
              onChangeText={(text) =>
                dispatch(editDraft(designId, (latest) => ({ ...latest, [name]: text }), name))
              }
              onBlur={endUndoGroup}
            />
          </View>
        ))}
      </View>
      {slots.map((slot, index) => {
        const { key: slotKey, source } = slot;
        const connection = connections.find(
          ({ id }) => source !== "typed" && id === slot.connectionId,
        );
        return (
          <SlotCard
            key={slotKey}
            label={definitions[index].label}
            slot={slot}
            resolvedSlot={resolvedSlots[slotKey]}
            issue={findById(slotIssues, slotKey)}
            connection={connection}
            slots={slots}
            onChange={(change) => editSlot(slot, change)}
            onType={(change) => editSlot(slot, change, `slot ${slotKey} ${Object.keys(change)}`)}
            onBlur={endUndoGroup}
            onPickField={(mode) => startBinding({ designId, slotKey, mode }, connection?.id)}
            onPickConnection={() =>
              startBinding(
                { designId, slotKey, mode: source === "typed" ? "cell" : source },
                undefined,
              )
            }
          />
        );
      })}
      <ConnectionPicker
        connections={connections}
        request={pendingRequest}
        onClose={() => setPendingRequest(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { gap: 22 },
  names: { flexDirection: "row", gap: 10 },
  name: { flex: 1 },
});
