/** Every error of the canvas, each a button that moves the cursor to it. */
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { Touchable } from "../components/Touchable";
import type { CanvasError } from "../core/canvas/canvasErrors";
import { RADIUS_PT, SCREEN_MARGIN_PT, TOUCH_TARGET_PT } from "../styles/tokens";

type ErrorListProps = {
  errors: CanvasError[];
  isCompact: boolean;
  onSelect: (error: CanvasError) => void;
};

export function ErrorList({ errors, isCompact, onSelect }: ErrorListProps): ReactNode {
  return (
    <ScrollView
      role="alert"
      keyboardShouldPersistTaps="always"
      style={[styles.list, isCompact ? styles.card : styles.strip]}
    >
      {errors.map((error, index) => (
        <Touchable key={index} onPress={() => onSelect(error)} style={styles.row(isCompact)}>
          <AppText variant="detail" style={isCompact && styles.compactText}>
            <AppText variant="label" tone="danger" style={isCompact && styles.compactText}>
              Line {error.line}
              {isCompact && errors.length > 1 && ` (${index + 1} of ${errors.length})`}:
            </AppText>{" "}
            {error.message}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { backgroundColor: theme.statusFill.danger },
  card: { alignSelf: "stretch", borderCurve: "continuous", borderRadius: RADIUS_PT.field, flex: 1 },
  strip: {
    borderTopColor: theme.text.danger,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexGrow: 0,
    maxHeight: 2.5 * TOUCH_TARGET_PT,
  },
  row: (isCompact: boolean) => ({
    justifyContent: "center",
    minHeight: TOUCH_TARGET_PT,
    paddingHorizontal: isCompact ? 12 : SCREEN_MARGIN_PT,
    paddingVertical: 6,
  }),
  compactText: { fontSize: 13, lineHeight: 17 },
}));
