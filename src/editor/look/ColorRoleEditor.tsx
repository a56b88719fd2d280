/** Edits one of the design's three colors: swatches, recent colors, hex entry and the full picker. */
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import type { DesignColors } from "../../core/schema/design";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectRecentColors } from "../../store/preferencesSlice";
import { addRecentColor } from "../../store/preferenceThunks";
import { ChoiceTile } from "../ChoiceTile";
import { ChoiceStrip } from "./ChoiceStrip";
import { HexField } from "./HexField";
import { SpectrumPicker } from "./SpectrumPicker";
import { useLookEditor } from "./useLookEditor";

const SWATCH_DIAMETER_PT = 36;

const SWATCHES = Object.entries({
  White: "#ffffff",
  Black: "#000000",
  Red: "#e5383b",
  Orange: "#f77f1b",
  Yellow: "#ffd335",
  Lime: "#b5e550",
  Green: "#1f9d55",
  Teal: "#12a5a0",
  Sky: "#6fc3ff",
  Blue: "#2160f0",
  Violet: "#7b4be0",
  Pink: "#ff8fb8",
  Cream: "#f7f1e5",
  Gray: "#8a8a8e",
  Brown: "#5c3a21",
  Navy: "#0c1630",
});

type SwatchStripProps = {
  label: string;
  swatches: [name: string, color: string][];
  selectedColor: string;
  onSelect: (color: string) => void;
};

function SwatchStrip({ label, swatches, selectedColor, onSelect }: SwatchStripProps): ReactNode {
  return (
    <ChoiceStrip
      label={label}
      sampleWidth={SWATCH_DIAMETER_PT}
      selectedIndex={swatches.findIndex(([, color]) => color === selectedColor)}
    >
      {swatches.map(([name, color]) => (
        <ChoiceTile
          key={color}
          isLabelHidden
          label={name}
          isSelected={color === selectedColor}
          sampleWidth={SWATCH_DIAMETER_PT}
          sampleRadius={SWATCH_DIAMETER_PT / 2}
          onPress={() => onSelect(color)}
        >
          <View style={styles.swatch(color)} />
        </ChoiceTile>
      ))}
    </ChoiceStrip>
  );
}

type ColorRoleEditorProps = {
  designId: string;
  colorRole: keyof DesignColors;
  color: string;
  onPickerShown: () => void;
};

export function ColorRoleEditor({
  designId,
  colorRole,
  color,
  onPickerShown,
}: ColorRoleEditorProps): ReactNode {
  const dispatch = useAppDispatch();
  const { changeLook, endUndoGroup } = useLookEditor(designId);
  const recentColors = useAppSelector(selectRecentColors);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectColor(nextColor: string): void {
    changeLook({ type: "color", role: colorRole, color: nextColor });
  }

  function changeColor(nextColor: string): void {
    changeLook({ type: "color", role: colorRole, color: nextColor }, `color-${colorRole}`);
  }

  function completeColor(nextColor: string): void {
    changeColor(nextColor);
    endUndoGroup();
    void dispatch(addRecentColor(nextColor));
  }

  return (
    <>
      <SwatchStrip
        label="Swatches"
        swatches={SWATCHES}
        selectedColor={color}
        onSelect={selectColor}
      />
      <View style={styles.entryRow}>
        <View style={styles.hexField}>
          <HexField color={color} onChange={changeColor} onComplete={completeColor} />
        </View>
        <Button
          isCompact
          label="Color picker"
          icon={isPickerOpen ? "chevron-up" : "droplet"}
          variant="secondary"
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </View>
      {recentColors.length > 0 && (
        <>
          <AppText variant="metadata" tone="secondary" style={styles.recentTitle}>
            Recent
          </AppText>
          <SwatchStrip
            label="Recent colors"
            swatches={recentColors.map((recentColor) => [recentColor.toUpperCase(), recentColor])}
            selectedColor={color}
            onSelect={selectColor}
          />
        </>
      )}
      {isPickerOpen && (
        <View testID="color-picker" onLayout={onPickerShown}>
          <SpectrumPicker
            key={colorRole}
            color={color}
            onChange={changeColor}
            onComplete={completeColor}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  swatch: (backgroundColor: string) => ({
    backgroundColor,
    borderColor: theme.border.hairline,
    borderRadius: SWATCH_DIAMETER_PT / 2,
    borderWidth: 1,
    height: SWATCH_DIAMETER_PT,
  }),
  entryRow: { alignItems: "flex-start", flexDirection: "row", gap: 8 },
  hexField: { flex: 1 },
  recentTitle: { marginTop: 6 },
}));
