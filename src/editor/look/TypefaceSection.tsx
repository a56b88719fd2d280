/** The typeface picker, which sets the user's own title and value in each family. */
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Section } from "../../components/Section";
import { FONT_FAMILIES, FONT_IDS, getFontFace } from "../../core/appearance/fonts";
import type { WidgetContent } from "../../core/design/widgetContent";
import type { FontWeight } from "../../core/render/nodes";
import { formatNumber } from "../../core/slots/formatNumber";
import type { ResolvedSlot } from "../../core/slots/resolvedSlot";
import { RADIUS_PT } from "../../styles/tokens";
import { ChoiceTile } from "../ChoiceTile";
import { ChoiceStrip } from "./ChoiceStrip";
import { useLookEditor } from "./useLookEditor";

const CARD_WIDTH_PT = 140;

function getSampleText(slot: ResolvedSlot): string | undefined {
  if (slot.value === null) return undefined;
  if (slot.kind === "list") return slot.value[0];
  if (slot.kind !== "series") return slot.text;
  const lastValue = slot.value.at(-1);
  return lastValue === undefined ? undefined : formatNumber(lastValue, slot.numberFormat);
}

type SampleLineProps = { fontId: string; weight: FontWeight; fontSize: number; text: string };

function SampleLine({ fontId, weight, fontSize, text }: SampleLineProps): ReactNode {
  const face = getFontFace(fontId, weight);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.line(face.name, fontSize, face.sizeScale)}
    >
      {text}
    </Text>
  );
}

export function TypefaceSection({ content }: { content: WidgetContent }): ReactNode {
  const { id: designId, fontId, title, name } = content.design;
  const { changeLook } = useLookEditor(designId);
  const valueText =
    Object.values(content.resolvedSlots).map(getSampleText).find(Boolean) ?? "Aa 123";
  return (
    <Section title="Typeface">
      <ChoiceStrip
        label="Typeface"
        rowCount={2}
        sampleWidth={CARD_WIDTH_PT}
        selectedIndex={FONT_IDS.indexOf(fontId)}
      >
        {FONT_FAMILIES.map((family) => (
          <ChoiceTile
            key={family.id}
            label={family.name}
            isSelected={family.id === fontId}
            sampleWidth={CARD_WIDTH_PT}
            sampleRadius={RADIUS_PT.field}
            onPress={() => changeLook({ type: "font", fontId: family.id })}
          >
            <View style={styles.card}>
              <SampleLine fontId={family.id} weight="regular" fontSize={12} text={title || name} />
              <SampleLine
                fontId={family.id}
                weight="medium"
                fontSize={valueText.length > 7 ? 15 : 24}
                text={valueText}
              />
            </View>
          </ChoiceTile>
        ))}
      </ChoiceStrip>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    backgroundColor: theme.surface.raised,
    borderRadius: RADIUS_PT.field,
    height: 68,
    justifyContent: "center",
    paddingHorizontal: 12,
  },
  line: (fontFamily: string, fontSize: number, sizeScale: number) => ({
    color: theme.text.primary,
    fontFamily,
    fontSize: fontSize * sizeScale,
    lineHeight: fontSize * 1.4,
  }),
}));
