/** A single choice among pills, which wrap or scroll sideways to the screen's edges. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RADIUS_PT, TOUCH_TARGET_PT } from "../styles/tokens";
import { AppText } from "./AppText";
import type { ChoiceProps } from "./choiceProps";
import { HorizontalScroll } from "./HorizontalScroll";
import { Touchable } from "./Touchable";

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isWrapping = false,
}: ChoiceProps<Value> & { isWrapping?: boolean }): ReactNode {
  const group = (
    <View role="radiogroup" aria-label={label} style={styles.group(isWrapping)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={styles.chip(isSelected)}>
              <AppText variant="label" tone={isSelected ? "onAction" : "primary"}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return isWrapping ? group : <HorizontalScroll>{group}</HorizontalScroll>;
}

const styles = StyleSheet.create((theme) => ({
  group: (isWrapping: boolean) => ({
    columnGap: 8,
    flexDirection: "row",
    flexWrap: isWrapping ? "wrap" : "nowrap",
  }),
  target: { justifyContent: "center", minHeight: TOUCH_TARGET_PT },
  chip: (isSelected: boolean) => ({
    alignItems: "center",
    backgroundColor: isSelected ? theme.surface.action : theme.surface.control,
    borderColor: isSelected ? theme.surface.action : theme.border.hairline,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.pill,
    borderWidth: 1,
    minWidth: TOUCH_TARGET_PT,
    paddingHorizontal: 14,
    paddingVertical: 7,
  }),
}));
