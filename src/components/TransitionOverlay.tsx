/** Blocks touches while a screen enters or leaves, so that a double tap navigates only once. */
import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Shorter than the iOS stack transition, so a screen at rest always responds. */
const DOUBLE_TAP_INTERVAL_MS = 300;

export function TransitionOverlay(): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsBlocking(true);
      };
    }, []),
  );

  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
