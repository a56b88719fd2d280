/** The design's colors: coordinated palettes, then each color on its own, and reset. */
import isEqual from "lodash/isEqual";
import { useState, type ReactNode } from "react";
import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/Button";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import { getDefaultColors } from "../../core/appearance/defaultColors";
import { PALETTES } from "../../core/appearance/palettes";
import type { Design, DesignColors } from "../../core/schema/design";
import { RADIUS_PT, TYPE_STYLES } from "../../styles/tokens";
import { ChoiceTile } from "../ChoiceTile";
import { ChoiceStrip } from "./ChoiceStrip";
import { ColorRoleEditor } from "./ColorRoleEditor";
import { useLookEditor } from "./useLookEditor";

const PALETTE_WIDTH_PT = 60;

const ROLE_OPTIONS = [
  { value: "fg", label: "Text" },
  { value: "bg", label: "Background" },
  { value: "accent", label: "Accent" },
] as const;

function PaletteStrip({
  designId,
  selectedIndex,
}: {
  designId: string;
  selectedIndex: number;
}): ReactNode {
  const { changeLook } = useLookEditor(designId);
  return (
    <ChoiceStrip label="Palette" sampleWidth={PALETTE_WIDTH_PT} selectedIndex={selectedIndex}>
      {PALETTES.map(({ name, colors }, index) => (
        <ChoiceTile
          key={name}
          label={name}
          isSelected={index === selectedIndex}
          sampleWidth={PALETTE_WIDTH_PT}
          sampleRadius={RADIUS_PT.field}
          onPress={() => changeLook({ type: "palette", colors })}
        >
          <View style={styles.palette(colors.bg)}>
            <Text allowFontScaling={false} style={styles.paletteText(colors.fg)}>
              Aa
            </Text>
            <View style={styles.paletteAccent(colors.accent)} />
          </View>
        </ChoiceTile>
      ))}
    </ChoiceStrip>
  );
}

type ColorSectionProps = { design: Design; onPickerShown: () => void };

export function ColorSection({ design, onPickerShown }: ColorSectionProps): ReactNode {
  const { changeLook } = useLookEditor(design.id);
  const [colorRole, setColorRole] = useState<keyof DesignColors>("fg");
  const paletteIndex = PALETTES.findIndex(({ colors }) => isEqual(colors, design.colors));
  return (
    <>
      <Section title="Palette">
        <PaletteStrip designId={design.id} selectedIndex={paletteIndex} />
      </Section>
      <Section title="Colors">
        <SegmentedControl
          label="Color to change"
          options={ROLE_OPTIONS}
          value={colorRole}
          onChange={setColorRole}
        />
        <ColorRoleEditor
          designId={design.id}
          colorRole={colorRole}
          color={design.colors[colorRole]}
          onPickerShown={onPickerShown}
        />
        <Button
          isCompact
          label="Reset colors"
          icon="rotate-ccw"
          variant="plain"
          disabled={isEqual(design.colors, getDefaultColors(design))}
          onPress={() => changeLook({ type: "reset-colors" })}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  palette: (backgroundColor: string) => ({
    backgroundColor,
    borderColor: theme.border.hairline,
    borderRadius: RADIUS_PT.field,
    borderWidth: 1,
    gap: 3,
    height: PALETTE_WIDTH_PT,
    justifyContent: "center",
    paddingHorizontal: 12,
  }),
  paletteText: (color: string) => ({ ...TYPE_STYLES.title, color }),
  paletteAccent: (backgroundColor: string) => ({ backgroundColor, borderRadius: 3, height: 5 }),
}));
