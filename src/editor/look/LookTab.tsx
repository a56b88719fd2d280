/** The Look tab: style, background or photo, typeface, colors and the title's visibility. */
import { useDeferredValue, type ReactNode } from "react";

import { ListCard } from "../../components/Card";
import { SwitchRow } from "../../components/ListRow";
import type { WidgetContent } from "../../core/design/widgetContent";
import { BackgroundSection } from "./BackgroundSection";
import { ColorSection } from "./ColorSection";
import { StyleSection } from "./StyleSection";
import { TypefaceSection } from "./TypefaceSection";
import { useLookEditor } from "./useLookEditor";

type LookTabProps = { content: WidgetContent; scrollToEnd: () => void };

export function LookTab({ content, scrollToEnd }: LookTabProps): ReactNode {
  const { design } = content;
  const { changeLook } = useLookEditor(design.id);
  // During a drag, the main preview renders before the five style previews.
  const deferredContent = useDeferredValue(content);
  return (
    <>
      <StyleSection content={deferredContent} />
      <BackgroundSection design={design} />
      <ListCard>
        <SwitchRow
          title="Hide title"
          icon="eye-off"
          value={design.hideTitle}
          onChange={(hideTitle) => changeLook({ type: "hide-title", hideTitle })}
        />
      </ListCard>
      <TypefaceSection content={content} />
      <ColorSection design={design} onPickerShown={scrollToEnd} />
    </>
  );
}
