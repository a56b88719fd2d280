/** The saved designs that use a connection, each with its thumbnail. */
import capitalize from "lodash/capitalize";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ListCard } from "../components/Card";
import { DesignPreview } from "../components/DesignPreview";
import { ListRow } from "../components/ListRow";
import type { Design } from "../core/schema/design";

const THUMBNAIL_SIZE_PT = 60;

type DesignListProps = { designs: Design[]; onOpen?: (design: Design) => void };

export function DesignList({ designs, onOpen }: DesignListProps): ReactNode {
  if (designs.length === 0) return null;
  return (
    <ListCard>
      {designs.map((design) => (
        <ListRow
          key={design.id}
          aria-label={`${design.name}, ${design.size}`}
          title={design.name}
          detail={capitalize(design.size)}
          leading={
            <View aria-hidden style={styles.thumbnail}>
              <DesignPreview
                design={design}
                maxWidth={THUMBNAIL_SIZE_PT}
                maxHeight={THUMBNAIL_SIZE_PT}
                imageQuality="tile"
              />
            </View>
          }
          onPress={onOpen && (() => onOpen(design))}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: "center", width: THUMBNAIL_SIZE_PT },
});
