/** The design's background: the link to the Background Browser, and the user's own photo. */
import { Image } from "expo-image";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SCENE_ASSETS } from "../../catalog/sceneAssets.generated";
import { Banner } from "../../components/Banner";
import { ListCard } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { Spinner } from "../../components/Spinner";
import { findBackground } from "../../core/appearance/backgrounds";
import type { Design } from "../../core/schema/design";
import type { PhotoImportResult } from "../../services/services";
import { useServices } from "../../services/ServicesContext";
import { useAppDispatch } from "../../store/hooks";
import { importDraftPhoto } from "../../store/photoThunks";
import { PhotoSliders } from "./PhotoSliders";
import { useLookEditor } from "./useLookEditor";

/** Occupies the width of a row's icon, so that the row titles align. */
const THUMBNAIL_STYLE = { borderRadius: 7, height: 26, marginHorizontal: -4, width: 26 };

function ImportFailure({ isDenied }: { isDenied: boolean }): ReactNode {
  const { device } = useServices();
  return (
    <View style={styles.failure}>
      {isDenied ? (
        <Banner
          tone="danger"
          message="Inlay can't see your photos"
          detail="Allow photo access, then try again."
          action={{ label: "Open Settings", onPress: () => void device.openSettings() }}
        />
      ) : (
        <Banner
          tone="danger"
          message="That photo couldn't be opened"
          detail="Nothing was changed. Try another one."
        />
      )}
    </View>
  );
}

export function BackgroundSection({ design }: { design: Design }): ReactNode {
  const dispatch = useAppDispatch();
  const { photoLibrary } = useServices();
  const { changeLook } = useLookEditor(design.id);
  const [importStatus, setImportStatus] = useState<PhotoImportResult["status"] | "pending" | null>(
    null,
  );
  const { photoUri, photoPlacement } = design;
  const scene = findBackground(design.backgroundId);

  async function importPhoto(): Promise<void> {
    setImportStatus("pending");
    setImportStatus((await dispatch(importDraftPhoto(design.id))).status);
  }

  return (
    <Section title="Scene or photo">
      <ListCard>
        <ListRow
          title="Background"
          value={photoUri ? "Your photo" : (scene?.name ?? "Plain color")}
          leading={
            <Image
              source={
                photoUri
                  ? photoLibrary.getPhotoUri(photoUri)
                  : scene && SCENE_ASSETS[scene.id]?.tile
              }
              style={{ ...THUMBNAIL_STYLE, backgroundColor: design.colors.bg }}
            />
          }
          onPress={() => router.navigate(`/design/${design.id}/backgrounds`)}
        />
        {photoUri !== null && photoPlacement && (
          <PhotoSliders design={design} zoom={photoPlacement.zoom} />
        )}
        {(importStatus === "denied" || importStatus === "unreadable") && (
          <ImportFailure isDenied={importStatus === "denied"} />
        )}
        <ListRow
          title={photoUri ? "Replace photo" : "Use my photo"}
          icon="image"
          disabled={importStatus === "pending"}
          trailing={importStatus === "pending" ? <Spinner /> : null}
          onPress={() => void importPhoto()}
        />
        {photoUri !== null && (
          <ListRow
            title="Remove photo"
            icon="trash-2"
            tone="danger"
            trailing={null}
            onPress={() => changeLook({ type: "remove-photo" })}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  failure: { padding: 6 },
});
