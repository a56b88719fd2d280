/** The Layout tab: the size, the built-in layouts, the Custom canvas and the template link. */
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ListCard } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { SizeControl } from "../../components/SizeControl";
import type { WidgetContent } from "../../core/design/widgetContent";
import { editDraft } from "../../store/draftThunks";
import { useAppDispatch } from "../../store/hooks";
import { unlinkTemplate } from "../../store/templateThunks";
import { LayoutGrid } from "./LayoutGrid";
import { TemplateLinkSheet } from "./TemplateLinkSheet";

export function LayoutTab({ content }: { content: WidgetContent }): ReactNode {
  const dispatch = useAppDispatch();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const { id: designId, layoutId, size, templateUrl } = content.design;

  return (
    <>
      <Section title="Size">
        <SizeControl
          value={size}
          onChange={(nextSize) =>
            dispatch(editDraft(designId, (design) => ({ ...design, size: nextSize })))
          }
        />
      </Section>
      {templateUrl === null ? (
        <>
          <Section title="Layouts">
            <LayoutGrid content={content} />
          </Section>
          <Section title="Your own layout">
            <ListCard>
              <ListRow
                title="Custom"
                detail="Write it as a JSON canvas"
                icon="code"
                value={layoutId === "custom" ? "In use" : undefined}
                onPress={() => router.navigate(`/design/${designId}/canvas`)}
              />
              <ListRow
                title="Link template URL"
                detail="Follow a layout from the web"
                icon="link"
                onPress={() => setIsLinkSheetOpen(true)}
              />
            </ListCard>
          </Section>
        </>
      ) : (
        <Section
          title="Template"
          footer="The template sets this widget's layout. Unlink it to keep the layout as it is now, or to choose another."
        >
          <ListCard>
            <ListRow title="Linked to" detail={templateUrl} icon="link" />
            <ListRow
              title="Unlink template"
              icon="x-circle"
              trailing={null}
              onPress={() => dispatch(unlinkTemplate(designId))}
            />
          </ListCard>
        </Section>
      )}
      <TemplateLinkSheet
        designId={designId}
        isOpen={isLinkSheetOpen}
        onClose={() => setIsLinkSheetOpen(false)}
      />
    </>
  );
}
