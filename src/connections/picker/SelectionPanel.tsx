/** Below the data: the widget and value that the selection gives, and the other ways to read it. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/AppText";
import { ChipGroup } from "../../components/ChipGroup";
import { WidgetPreview } from "../../components/DesignPreview";
import { ReadOptionButtons } from "../../components/ReadOptionButtons";
import { describeResolvedSlot, describeSelector } from "../../components/slotText";
import type { Connection } from "../../core/schema/connection";
import { AGGREGATE_LABELS } from "../../core/slots/formatPresets";
import { useWidgetContent } from "../../store/contentHooks";
import { findById } from "../../store/findById";
import type { FieldPickerState } from "./useFieldPicker";

const PREVIEW_HEIGHT_PT = 68;
const PREVIEW_WIDTH_PT = 124;

type SelectionPanelProps = {
  picker: FieldPickerState;
  slotKey: string;
  connection: Connection;
  /** Shown until something is selected. */
  prompt: string;
};

export function SelectionPanel({
  picker,
  slotKey,
  connection,
  prompt,
}: SelectionPanelProps): ReactNode {
  const { selection, aggregates } = picker;
  const content = useWidgetContent(picker.candidate);
  const resolvedSlot = content.resolvedSlots[slotKey];
  const issue = selection ? findById(content.slotIssues, slotKey) : undefined;
  const hasTarget = resolvedSlot.kind === "progress" && resolvedSlot.target !== null;

  return (
    <View style={styles.panel}>
      <View style={styles.summary}>
        <View aria-hidden>
          <WidgetPreview
            content={content}
            maxWidth={PREVIEW_WIDTH_PT}
            maxHeight={PREVIEW_HEIGHT_PT}
            imageQuality="tile"
          />
        </View>
        <View accessible role="status" style={styles.text}>
          {selection ? (
            <>
              <AppText variant="code" tone="secondary" numberOfLines={1} ellipsizeMode="head">
                {describeSelector(selection.choice, connection.type)}
              </AppText>
              {(resolvedSlot.value !== null || !issue) && (
                <AppText
                  variant={"totalRowCount" in resolvedSlot ? "headline" : "title"}
                  numberOfLines={2}
                >
                  {describeResolvedSlot(resolvedSlot)}
                  {hasTarget && ` of ${resolvedSlot.targetText}`}
                </AppText>
              )}
            </>
          ) : (
            <AppText tone="secondary">{prompt}</AppText>
          )}
          {issue && (
            <AppText
              variant="detail"
              tone={issue.severity === "error" ? "danger" : "warning"}
              numberOfLines={3}
            >
              {issue.message}
            </AppText>
          )}
        </View>
      </View>
      {issue && <ReadOptionButtons connectionId={connection.id} remedy={issue.remedy} />}
      {selection && selection.choices.length > 1 && (
        <ChipGroup
          isWrapping
          label="What to use"
          options={selection.choices.map((choice) => ({ value: choice, label: choice.label }))}
          value={selection.choice}
          onChange={picker.pickChoice}
        />
      )}
      {aggregates.length > 0 && (
        <ChipGroup
          label="Show"
          options={aggregates.map((value) => ({ value, label: AGGREGATE_LABELS[value] }))}
          value={picker.aggregate}
          onChange={picker.pickAggregate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2 },
  summary: {
    alignItems: "center",
    flexDirection: "row",
    gap: 14,
    marginVertical: 4,
    minHeight: PREVIEW_HEIGHT_PT,
  },
  text: { flex: 1 },
});
