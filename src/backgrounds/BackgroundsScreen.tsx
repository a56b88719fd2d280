/** The Background Browser: a tap applies the background to the draft and returns to the Editor. */
import { useNavigation } from "expo-router";
import type { ReactNode } from "react";

import { searchBackgrounds } from "../catalog/catalogSearch";
import { CatalogGrid } from "../components/CatalogGrid";
import type { ChoiceOption } from "../components/choiceProps";
import { DraftRoute } from "../components/DraftRoute";
import { goBack } from "../components/goBack";
import { Screen } from "../components/Screen";
import type { BackgroundCategory } from "../core/appearance/backgrounds";
import { applyLookChange } from "../core/appearance/lookChange";
import type { Design } from "../core/schema/design";
import { useWidgetContent } from "../store/contentHooks";
import { draftEdited } from "../store/draftsSlice";
import { useAppDispatch } from "../store/hooks";
import { BackgroundTile } from "./BackgroundTile";

const CATEGORY_OPTIONS: ChoiceOption<BackgroundCategory>[] = [
  { value: "landscape", label: "Landscapes" },
  { value: "botanical", label: "Botanicals" },
  { value: "abstract", label: "Abstract" },
  { value: "material", label: "Materials" },
];

function BackgroundBrowser({ draft }: { draft: Design }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const content = useWidgetContent(draft);

  function applyBackground(backgroundId: string | null): void {
    // The second tap of a double tap must not also leave the Editor.
    if (!navigation.isFocused()) return;
    dispatch(draftEdited({ design: applyLookChange(draft, { type: "background", backgroundId }) }));
    goBack();
  }

  return (
    <Screen title="Backgrounds">
      <CatalogGrid
        itemsName="backgrounds"
        searchHint="Try a name, or a mood such as calm, warm or playful."
        categories={CATEGORY_OPTIONS}
        tileSize={draft.size === "medium" ? "medium" : "small"}
        searchItems={searchBackgrounds}
        renderTile={(background, width) => (
          <BackgroundTile
            background={background}
            content={content}
            width={width}
            onSelect={applyBackground}
          />
        )}
      />
    </Screen>
  );
}

export function BackgroundsScreen(): ReactNode {
  return <DraftRoute>{(draft) => <BackgroundBrowser draft={draft} />}</DraftRoute>;
}
