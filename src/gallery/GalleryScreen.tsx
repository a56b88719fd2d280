/** The Template Gallery: a tap on a template opens the Editor with a new draft. */
import { router, useNavigation } from "expo-router";
import sortBy from "lodash/sortBy";
import { type ReactNode, useState } from "react";

import { searchTemplates } from "../catalog/catalogSearch";
import type { Template } from "../catalog/templateData/template";
import { createTemplateDesign, TEMPLATE_CATEGORIES } from "../catalog/templates";
import { CatalogGrid } from "../components/CatalogGrid";
import { Screen } from "../components/Screen";
import { SizeControl } from "../components/SizeControl";
import { useSubscriptionGate } from "../components/useSubscriptionGate";
import type { WidgetSize } from "../core/schema/design";
import { useServices } from "../services/ServicesContext";
import { createDraft } from "../store/draftThunks";
import { useAppDispatch } from "../store/hooks";
import { TemplateTile } from "./TemplateTile";

const CATEGORY_OPTIONS = TEMPLATE_CATEGORIES.map((category) => ({
  value: category,
  label: category,
}));

export function GalleryScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { device } = useServices();
  const runGatedAction = useSubscriptionGate();
  const [size, setSize] = useState<WidgetSize>("small");

  function openTemplate(template: Template): void {
    // The second tap of a double tap must not open a second draft.
    if (!navigation.isFocused()) return;
    void runGatedAction(() => {
      const design = createTemplateDesign(template, size, device.getCurrentTime());
      const result = dispatch(createDraft(design));
      if (result.status === "ok") router.push(`/design/${result.designId}`);
      return result;
    });
  }

  return (
    <Screen title="Templates">
      <CatalogGrid
        itemsName="templates"
        searchHint="Try a topic such as budget, or a layout such as ring."
        categories={CATEGORY_OPTIONS}
        controls={<SizeControl value={size} onChange={setSize} />}
        tileSize={size}
        searchItems={(query) =>
          sortBy(searchTemplates(query), (template) => template.size !== size)
        }
        renderTile={(template, width) => (
          <TemplateTile template={template} size={size} width={width} onSelect={openTemplate} />
        )}
      />
    </Screen>
  );
}
