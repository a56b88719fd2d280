/** One slot in the Content tab: its source, its value or what is wrong with it, and its options. */
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { ListCard } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { OptionRow } from "../../components/OptionRow";
import { ReadOptionButtons } from "../../components/ReadOptionButtons";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import { findRemainingSamples } from "../../components/slotBindings";
import { describeResolvedSlot, describeSelector } from "../../components/slotText";
import type { Connection } from "../../core/schema/connection";
import type { Slot, SlotSource } from "../../core/schema/slot";
import { AGGREGATE_LABELS } from "../../core/slots/formatPresets";
import { BoundValueButton } from "./BoundValueButton";
import { FormatRow, ScaleRow } from "./PresetRows";
import type { SlotControlProps } from "./slotControlProps";
import { describeRows, getSlotOptions } from "./slotOptions";
import { TargetField } from "./TargetField";
import { TypedValueField } from "./TypedValueField";

const SOURCE_OPTIONS = [
  { value: "typed", label: "Typed" },
  { value: "column", label: "Column" },
  { value: "cell", label: "Cell" },
  { value: "fixed", label: "Fixed" },
] as const;

const LIVE_DATA_HINT = "Column, Cell and Fixed show live data from a Google Sheet or a JSON link.";

const ROW_WINDOW_OPTIONS = [
  {
    value: null,
    label: "Automatic",
    detail: "Lists start at the top, and charts end at the bottom",
  },
  { value: "first", label: "First rows", detail: "For a ranking, or when new rows go on top" },
  { value: "last", label: "Latest rows", detail: "For a log that grows at the bottom" },
] as const;

function BoundValue(props: SlotControlProps & { connection: Connection }): ReactNode {
  const { slot, resolvedSlot, issue, connection, onPickField } = props;
  const mode = slot.source === "typed" ? "cell" : slot.source;
  const remedyMode =
    issue?.remedy === "selector" ? mode : issue?.remedy === "targetSelector" && "target";
  return (
    <>
      <BoundValueButton
        value={describeResolvedSlot(resolvedSlot)}
        detail={describeSelector(slot, connection.type) + describeRows(slot, resolvedSlot)}
        onPress={() => onPickField(mode)}
      />
      {connection.lastError !== null && (
        <Banner
          tone="warning"
          message={connection.lastError}
          detail={resolvedSlot.value === null ? undefined : "Showing the last good value."}
          action={{
            label: "Details",
            onPress: () => router.navigate(`/connection/${connection.id}`),
          }}
        />
      )}
      {issue && (
        <>
          <Banner
            tone={issue.severity === "error" ? "danger" : "secondary"}
            message={issue.message}
            action={
              remedyMode ? { label: "Change", onPress: () => onPickField(remedyMode) } : undefined
            }
          />
          <ReadOptionButtons connectionId={connection.id} remedy={issue.remedy} />
        </>
      )}
    </>
  );
}

/** `slots` are all the visible slots of the design. */
export function SlotCard({ slots, ...props }: SlotControlProps & { slots: Slot[] }): ReactNode {
  const { label, slot, resolvedSlot, connection, onChange, onPickField, onPickConnection } = props;
  const { aggregates, hasRowWindow, formatType, hasScale } = getSlotOptions(
    slot,
    resolvedSlot,
    slots,
  );

  function changeSource(source: SlotSource): void {
    if (source !== "typed") onPickField(source);
    else if (slot.source !== "typed") onChange({ source });
  }

  return (
    <Section title={label}>
      <ListCard role="group" aria-label={label}>
        <View style={styles.block}>
          <SegmentedControl
            label={`${label} source`}
            options={SOURCE_OPTIONS}
            value={slot.source}
            onChange={changeSource}
          />
          {connection && <BoundValue {...props} connection={connection} />}
          {slot.source === "typed" && <TypedValueField {...props} />}
          {slot === slots[0] && slots.every(({ source }) => source === "typed") && (
            <AppText variant="detail" tone="secondary">
              {LIVE_DATA_HINT}
            </AppText>
          )}
          {findRemainingSamples(slots).includes(slot) && (
            <AppText variant="detail" tone="warning">
              This is a sample, not your data.
            </AppText>
          )}
          {resolvedSlot.kind === "progress" && (
            <TargetField {...props} resolvedSlot={resolvedSlot} />
          )}
        </View>
        {aggregates.length > 0 && (
          <OptionRow
            label="Show"
            options={aggregates.map((value) => ({ value, label: AGGREGATE_LABELS[value] }))}
            value={slot.aggregate ?? "last"}
            onChange={(aggregate) => onChange({ aggregate })}
          />
        )}
        {hasRowWindow && (
          <OptionRow
            label="Rows"
            options={ROW_WINDOW_OPTIONS}
            value={slot.rowWindow}
            onChange={(rowWindow) => onChange({ rowWindow })}
          />
        )}
        {formatType !== null && <FormatRow {...props} formatType={formatType} />}
        {hasScale && <ScaleRow {...props} />}
        {slot.source !== "typed" && (
          <ListRow
            title="Connection"
            value={connection?.name ?? "Choose one"}
            onPress={onPickConnection}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  block: { gap: 10, padding: 12 },
});
