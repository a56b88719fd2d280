/** The five styles, each shown on the user's own design. */
import type { ReactNode } from "react";

import { Section } from "../../components/Section";
import { applyLookChange } from "../../core/appearance/lookChange";
import { STYLES } from "../../core/appearance/styles";
import type { WidgetContent } from "../../core/design/widgetContent";
import { STYLE_IDS } from "../../core/schema/design";
import { PreviewTile } from "../PreviewTile";
import { ChoiceStrip } from "./ChoiceStrip";
import { useLookEditor } from "./useLookEditor";

const TILE_WIDTH_PT = 92;

export function StyleSection({ content }: { content: WidgetContent }): ReactNode {
  const { design } = content;
  const { changeLook } = useLookEditor(design.id);
  return (
    <Section title="Style">
      <ChoiceStrip
        label="Style"
        sampleWidth={TILE_WIDTH_PT}
        selectedIndex={STYLE_IDS.indexOf(design.styleId)}
      >
        {STYLE_IDS.map((styleId) => (
          <PreviewTile
            key={styleId}
            content={{ ...content, design: applyLookChange(design, { type: "style", styleId }) }}
            width={TILE_WIDTH_PT}
            label={STYLES[styleId].name}
            isSelected={styleId === design.styleId}
            onPress={() => changeLook({ type: "style", styleId })}
          />
        ))}
      </ChoiceStrip>
    </Section>
  );
}
