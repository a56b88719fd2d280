/** The Library tab: a grid of the saved designs. */
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import type { Design } from "../core/schema/design";
import { selectPublicationError, selectStorageWarning } from "../store/appSlice";
import { selectNonStarterSavedCount } from "../store/billingSlice";
import { selectDesigns } from "../store/designsSlice";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { publishDesigns } from "../store/publicationThunks";
import { refreshAllSources } from "../store/refreshThunks";
import { GRID_GAP_PT, SCREEN_MARGIN_PT } from "../styles/tokens";
import { AddWidgetSheet } from "./AddWidgetSheet";
import { DesignActionsSheet } from "./DesignActionsSheet";
import { DesignTile } from "./DesignTile";
import { groupIntoRows } from "./groupIntoRows";

function openGallery(): void {
  router.navigate("/gallery");
}

function FirstWidgetPrompt(): ReactNode {
  return (
    <EmptyState
      icon="grid"
      title="Create your first widget"
      message="Pick a template, make it yours, and connect it to a sheet or an API."
      action={{ label: "Browse templates", onPress: openGallery }}
    />
  );
}

export function LibraryScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const designs = useAppSelector(selectDesigns);
  const savedCount = useAppSelector(selectNonStarterSavedCount);
  const storageWarning = useAppSelector(selectStorageWarning);
  const publicationError = useAppSelector(selectPublicationError);
  const [menu, setMenu] = useState<{ design: Design; isOpen: boolean } | null>(null);
  const [actionError, setActionError] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN_PT;

  async function refreshSources(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(refreshAllSources());
    setIsRefreshing(false);
  }

  return (
    <Screen
      isTab
      title="Library"
      actions={<Button isCompact label="New" icon="plus" onPress={openGallery} />}
    >
      {!!(storageWarning ?? publicationError ?? actionError) && (
        <View style={styles.banners}>
          {storageWarning !== null && <Banner tone="warning" message={storageWarning} />}
          {publicationError !== null && (
            <Banner
              tone="danger"
              message={publicationError}
              action={{ label: "Retry", onPress: () => void dispatch(publishDesigns()) }}
            />
          )}
          {actionError !== null && (
            <Banner
              tone="danger"
              message={actionError}
              action={{ label: "Dismiss", onPress: () => setActionError(null) }}
            />
          )}
        </View>
      )}
      {designs.length === 0 ? (
        <FirstWidgetPrompt />
      ) : (
        <FlashList
          data={groupIntoRows(designs)}
          keyExtractor={(row) => row[0].id}
          getItemType={(row) => row[0].size}
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={savedCount === 0 ? FirstWidgetPrompt : null}
          refreshing={isRefreshing}
          onRefresh={() => void refreshSources()}
          renderItem={({ item: row }) => (
            <View style={styles.row}>
              {row.map((design, columnIndex) => (
                <DesignTile
                  key={columnIndex}
                  design={design}
                  width={design.size === "small" ? (rowWidth - GRID_GAP_PT) / 2 : rowWidth}
                  onShowActions={(selectedDesign) =>
                    setMenu({ design: selectedDesign, isOpen: true })
                  }
                />
              ))}
            </View>
          )}
        />
      )}
      {menu && (
        <DesignActionsSheet
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onComplete={setActionError}
        />
      )}
      <AddWidgetSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 8, paddingBottom: 8, paddingHorizontal: SCREEN_MARGIN_PT },
  row: {
    flexDirection: "row",
    gap: GRID_GAP_PT,
    paddingHorizontal: SCREEN_MARGIN_PT,
    paddingVertical: 12,
  },
});
