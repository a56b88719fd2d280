/** A single choice among a few equal segments, with an indicator that slides to the selection. */
import { selectionAsync } from "expo-haptics";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { EaseView } from "react-native-ease";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import {
  MAX_COMPACT_FONT_SCALE,
  RADIUS_PT,
  TOUCH_TARGET_PT,
  TRANSITION_DURATION_MS,
} from "../styles/tokens";
import { AppText } from "./AppText";
import type { ChoiceProps } from "./choiceProps";
import { TAB_ROLE, Touchable } from "./Touchable";

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isTabList = false,
}: ChoiceProps<Value> & { isTabList?: boolean }): ReactNode {
  const [trackWidth, setTrackWidth] = useState(0);
  const isMotionReduced = useReducedMotion();
  const segmentWidth = trackWidth / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View
      role={isTabList ? "tablist" : "radiogroup"}
      aria-label={label}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={styles.track}
    >
      {trackWidth > 0 && selectedIndex >= 0 && (
        <EaseView
          animate={{ translateX: selectedIndex * segmentWidth }}
          transition={{ type: "timing", duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS }}
          style={{ position: "absolute", top: 0, bottom: 0, width: segmentWidth }}
        >
          <View style={styles.indicator} />
        </EaseView>
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role={isTabList ? TAB_ROLE : "radio"}
          aria-selected={isTabList ? index === selectedIndex : undefined}
          aria-checked={isTabList ? undefined : index === selectedIndex}
          onPress={() => {
            void selectionAsync();
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <AppText
            variant="label"
            tone={index === selectedIndex ? "primary" : "secondary"}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    backgroundColor: theme.surface.sunken,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.pill,
    flexDirection: "row",
  },
  indicator: {
    backgroundColor: theme.surface.selected,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.pill,
    boxShadow: theme.shadow.control,
    flex: 1,
    margin: 3,
  },
  segment: {
    alignItems: "center",
    flex: 1,
    justifyContent: "center",
    minHeight: TOUCH_TARGET_PT,
  },
}));
