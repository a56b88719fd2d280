/** The built-in layouts, each shown with the user's own content. */
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useStartOfToday } from "../../components/useStartOfToday";
import { changeLayout } from "../../core/design/changeLayout";
import { getLayoutPreviewContent } from "../../core/design/layoutPreview";
import type { WidgetContent } from "../../core/design/widgetContent";
import { LAYOUTS } from "../../core/layouts/layouts";
import { BUILT_IN_LAYOUT_IDS } from "../../core/schema/design";
import { editDraft } from "../../store/draftThunks";
import { useAppDispatch } from "../../store/hooks";
import { SCREEN_MARGIN_PT } from "../../styles/tokens";
import { TILE_INSET_PT } from "../ChoiceTile";
import { PreviewTile } from "../PreviewTile";

const COLUMN_COUNT = 3;

export function LayoutGrid({ content }: { content: WidgetContent }): ReactNode {
  const dispatch = useAppDispatch();
  const now = useStartOfToday();
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN_PT;
  return (
    <View role="radiogroup" aria-label="Layouts" style={styles.grid}>
      {BUILT_IN_LAYOUT_IDS.map((layoutId) => (
        <PreviewTile
          key={layoutId}
          content={getLayoutPreviewContent(content, layoutId, now)}
          width={Math.floor(gridWidth / COLUMN_COUNT) - 2 * TILE_INSET_PT}
          label={LAYOUTS[layoutId].name}
          isSelected={layoutId === content.design.layoutId}
          onPress={() =>
            dispatch(editDraft(content.design.id, (design) => changeLayout(design, layoutId, now)))
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -TILE_INSET_PT,
    rowGap: 12,
  },
});
