/** The two rows above the keyboard: suggestions for the cursor's position, and JSON punctuation. */
import isEqual from "lodash/isEqual";
import { Fragment, memo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { IconButton } from "../components/Button";
import { Touchable } from "../components/Touchable";
import { RADIUS_PT, TOUCH_TARGET_PT } from "../styles/tokens";
import type { SuggestionGroup, SuggestionKind } from "./suggestions";

const PUNCTUATION_NAMES = {
  "{": "Opening brace",
  "}": "Closing brace",
  "[": "Opening bracket",
  "]": "Closing bracket",
  '"': "Quote",
  ":": "Colon",
  ",": "Comma",
};

const GROUP_VERBS: Record<SuggestionKind, string> = {
  value: "Use",
  node: "Add",
  property: "Set",
  placeholder: "Show",
};

type KeyboardToolbarProps = {
  groups: SuggestionGroup[];
  isKeyboardOpen: boolean;
  onSuggestionPress: (kind: SuggestionKind, name: string) => void;
  onCharacterPress: (character: string) => void;
};

/** `groups` is rebuilt on each keystroke but rarely differs, so the props are compared by value. */
export const KeyboardToolbar = memo(function KeyboardToolbar({
  groups,
  isKeyboardOpen,
  onSuggestionPress,
  onCharacterPress,
}: KeyboardToolbarProps): ReactNode {
  return (
    <View role="toolbar" aria-label="Insert" style={styles.toolbar}>
      <ScrollView
        // A new first group scrolls the row back to its start.
        key={`${groups[0].kind} ${groups[0].names.length}`}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.suggestions}
      >
        {groups.map(({ kind, names }) => (
          <Fragment key={kind}>
            <AppText aria-hidden variant="metadata" tone="secondary" style={styles.groupLabel}>
              {GROUP_VERBS[kind]}
            </AppText>
            {names.map((name) => (
              <Touchable
                key={name}
                aria-label={`${GROUP_VERBS[kind]} ${name}`}
                onPress={() => onSuggestionPress(kind, name)}
                style={styles.target}
              >
                <View style={styles.chip}>
                  <AppText variant="code">{name}</AppText>
                </View>
              </Touchable>
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <View style={styles.keys}>
        {Object.entries(PUNCTUATION_NAMES).map(([character, name]) => (
          <Touchable
            key={name}
            aria-label={name}
            onPress={() => onCharacterPress(character)}
            style={[styles.target, styles.keyTarget]}
          >
            <View style={styles.key}>
              <AppText variant="code" style={styles.keyLabel}>
                {character}
              </AppText>
            </View>
          </Touchable>
        ))}
        {isKeyboardOpen && (
          <IconButton
            label="Hide keyboard"
            icon="chevron-down"
            variant="plain"
            onPress={() => void KeyboardController.dismiss()}
          />
        )}
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create((theme) => ({
  toolbar: { borderTopColor: theme.border.hairline, borderTopWidth: StyleSheet.hairlineWidth },
  suggestions: { alignItems: "center", gap: 5, paddingRight: 8 },
  groupLabel: { paddingLeft: 10, paddingRight: 2 },
  target: { justifyContent: "center", minHeight: TOUCH_TARGET_PT, minWidth: TOUCH_TARGET_PT },
  chip: {
    alignItems: "center",
    backgroundColor: theme.surface.control,
    borderColor: theme.border.hairline,
    borderRadius: RADIUS_PT.pill,
    borderWidth: 1,
    paddingHorizontal: 11,
    paddingVertical: 5,
  },
  keys: { flexDirection: "row", paddingHorizontal: 4 },
  // Eight full touch targets are wider than a zoomed display.
  keyTarget: { flex: 1, minWidth: 0, paddingHorizontal: 3 },
  key: {
    alignItems: "center",
    backgroundColor: theme.surface.selected,
    borderCurve: "continuous",
    borderRadius: 9,
    boxShadow: theme.shadow.control,
    paddingVertical: 6,
  },
  keyLabel: { fontSize: 17, lineHeight: 22 },
}));
