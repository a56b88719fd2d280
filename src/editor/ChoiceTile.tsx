/** One option of a visual choice: a sample inside a selection ring, above its name. */
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { Touchable } from "../components/Touchable";

/** The width of the ring plus its distance from the sample. */
export const TILE_INSET_PT = 4;

type ChoiceTileProps = {
  label: string;
  isLabelHidden?: boolean;
  isSelected: boolean;
  sampleWidth: number;
  sampleRadius: number;
  onPress: () => void;
  children: ReactNode;
};

export function ChoiceTile({
  label,
  isLabelHidden = false,
  isSelected,
  sampleWidth,
  sampleRadius,
  onPress,
  children,
}: ChoiceTileProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={styles.tile(sampleWidth)}
    >
      <View aria-hidden style={styles.ring(isSelected, sampleRadius)}>
        {children}
      </View>
      {!isLabelHidden && (
        <AppText
          variant="label"
          tone={isSelected ? "primary" : "secondary"}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (sampleWidth: number) => ({ gap: 3, width: sampleWidth + 2 * TILE_INSET_PT }),
  ring: (isSelected: boolean, sampleRadius: number) => ({
    borderColor: isSelected ? theme.text.primary : "transparent",
    borderRadius: sampleRadius + TILE_INSET_PT,
    borderWidth: TILE_INSET_PT / 2,
    padding: TILE_INSET_PT / 2,
  }),
  label: { fontSize: 12, lineHeight: 16, textAlign: "center" },
}));
