/** One saved design in the Library: its thumbnail, name, size badge and connection status. */
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { DesignPreview } from "../components/DesignPreview";
import { StatusDot } from "../components/StatusDot";
import { Touchable } from "../components/Touchable";
import type { Design } from "../core/schema/design";
import { selectDesignStatus } from "../store/contentSelectors";
import { useAppSelector } from "../store/hooks";

const STATUS_DOTS = {
  typed: { tone: "secondary", label: "Typed" },
  never: { tone: "secondary", label: "Waiting" },
  ok: { tone: "success", label: "Live" },
  error: { tone: "warning", label: "Stale" },
} as const;

type DesignTileProps = { design: Design; width: number; onShowActions: (design: Design) => void };

export function DesignTile({ design, width, onShowActions }: DesignTileProps): ReactNode {
  const statusDot = STATUS_DOTS[useAppSelector((state) => selectDesignStatus(state, design))];
  return (
    <Touchable
      aria-label={`${design.name}, ${design.size}, ${statusDot.label}`}
      accessibilityActions={[{ name: "showActions", label: "Duplicate or delete" }]}
      onAccessibilityAction={() => onShowActions(design)}
      onPress={() => router.navigate(`/design/${design.id}`)}
      onLongPress={() => {
        void impactAsync(ImpactFeedbackStyle.Medium);
        onShowActions(design);
      }}
      style={styles.tile(width)}
    >
      <DesignPreview design={design} displayWidth={width} />
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={1}>
          {design.name}
        </AppText>
        <View style={styles.badges}>
          <AppText variant="metadata" tone="secondary">
            {design.size}
          </AppText>
          <StatusDot {...statusDot} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: (width: number) => ({ gap: 10, width }),
  caption: { gap: 2, paddingHorizontal: 4 },
  badges: { flexDirection: "row", gap: 10 },
});
