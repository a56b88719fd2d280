/** A value that comes from a connection, above its selector. A tap opens the Field Picker. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { RADIUS_PT } from "../../styles/tokens";

type BoundValueButtonProps = { value: string; detail: string; onPress: () => void };

export function BoundValueButton({ value, detail, onPress }: BoundValueButtonProps): ReactNode {
  return (
    <Touchable aria-label={`${value}, ${detail}`} onPress={onPress} style={styles.button}>
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={2}>
          {value}
        </AppText>
        <AppText variant="code" tone="secondary" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    alignItems: "center",
    borderColor: theme.border.hairline,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.field,
    borderWidth: 1,
    flexDirection: "row",
    gap: 8,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 9,
  },
  text: { flex: 1 },
}));
