/** A connection's status as a dot and a word, so that color alone never carries it. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { TextTone } from "../styles/themes";
import { AppText } from "./AppText";

export function StatusDot({ tone, label }: { tone: TextTone; label: string }): ReactNode {
  return (
    <View style={styles.status}>
      <View style={styles.dot(tone)} />
      <AppText variant="metadata" tone="secondary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  status: { alignItems: "center", flexDirection: "row", flexShrink: 1, gap: 6 },
  dot: (tone: TextTone) => ({
    backgroundColor: theme.text[tone],
    borderRadius: 4,
    height: 7,
    width: 7,
  }),
  label: { flexShrink: 1 },
}));
