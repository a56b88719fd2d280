/** A grid of widget-sized tiles with a search field, category chips and a no-results state. */
import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { WidgetSize } from "../core/schema/design";
import { GRID_GAP_PT, SCREEN_MARGIN_PT } from "../styles/tokens";
import { ChipGroup } from "./ChipGroup";
import type { ChoiceOption } from "./choiceProps";
import { EmptyState } from "./EmptyState";
import { SearchField } from "./TextField";

const CONTENT_STYLE = {
  paddingBottom: 10,
  paddingHorizontal: SCREEN_MARGIN_PT - GRID_GAP_PT / 2,
};

type CatalogGridProps<Item> = {
  /** The plural noun for the items, in lower case. */
  itemsName: string;
  searchHint: string;
  categories: ChoiceOption<string>[];
  controls?: ReactNode;
  /** Small tiles are laid out in two columns, and the others in one. */
  tileSize: WidgetSize;
  searchItems: (query: string) => Item[];
  renderTile: (item: Item, width: number) => ReactNode;
};

export function CatalogGrid<Item extends { name: string; category?: string }>({
  itemsName,
  searchHint,
  categories,
  controls,
  tileSize,
  searchItems,
  renderTile,
}: CatalogGridProps<Item>): ReactNode {
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState<string | null>(null);
  const matches = searchItems(useDeferredValue(query));
  const items = matches.filter((item) => category === null || item.category === category);

  const columnCount = tileSize === "small" ? 2 : 1;
  const rowWidth = useWindowDimensions().width - 2 * CONTENT_STYLE.paddingHorizontal;
  const tileWidth = rowWidth / columnCount - GRID_GAP_PT;

  return (
    <>
      <View style={styles.filters}>
        <SearchField label={`Search ${itemsName}`} value={query} onChangeText={setQuery} />
        <ChipGroup
          label="Category"
          options={[{ value: null, label: "All" }, ...categories]}
          value={category}
          onChange={setCategory}
        />
        {controls}
      </View>
      <FlashList
        // Other results or another tile size start again at the top.
        key={[tileSize, ...items.map(({ name }) => name)].join()}
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.name}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item }) => (
          <View style={styles.cell(tileWidth)}>{renderTile(item, tileWidth)}</View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={`No ${itemsName} found`}
            message={matches.length > 0 ? "There are matches in other categories." : searchHint}
            action={
              matches.length > 0
                ? { label: "Search all categories", onPress: () => setCategory(null) }
                : { label: `Show ${itemsName}`, onPress: () => setQuery("") }
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingBottom: 8, paddingHorizontal: SCREEN_MARGIN_PT },
  cell: (width: number) => ({ alignSelf: "center", paddingVertical: 10, width }),
});
