/** Text inputs: a labeled field with its hint or error, and a search field. */
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { INTERFACE_FONTS, MAX_FONT_SCALE, RADIUS_PT, TOUCH_TARGET_PT } from "../styles/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

type InputBoxProps = Omit<TextInputProps, "style"> & {
  ref?: Ref<TextInput>;
  label: string;
  error?: string | null;
  /** Monospaced, with autocorrection and capitalization off. */
  isCode?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

function InputBox({
  label,
  error,
  isCode = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  cornerRadius,
  ...props
}: InputBoxProps & { cornerRadius: number }): ReactNode {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.box(cornerRadius), isFocused && styles.focused, !!error && styles.invalid]}
    >
      {leading}
      <TextInput
        aria-label={label}
        autoCapitalize={isCode ? "none" : "sentences"}
        autoCorrect={!isCode}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.text.secondary}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input(isCode), props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export function TextField({
  hint,
  isLabelHidden = false,
  ...props
}: InputBoxProps & { hint?: string; isLabelHidden?: boolean }): ReactNode {
  const note = props.error || hint;
  useAnnouncement(props.error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" tone="secondary">
          {props.label}
        </AppText>
      )}
      <InputBox {...props} accessibilityHint={note} cornerRadius={RADIUS_PT.field} />
      {!!note && (
        <AppText
          role={props.error ? "alert" : undefined}
          variant="detail"
          tone={props.error ? "danger" : "secondary"}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <InputBox
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      cornerRadius={RADIUS_PT.pill}
      enterKeyHint="search"
      placeholder={props.label}
      leading={<Icon name="search" tone="secondary" />}
      trailing={
        props.value !== "" && (
          <IconButton
            label="Clear search"
            icon="x"
            variant="plain"
            onPress={() => props.onChangeText("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  box: (cornerRadius: number) => ({
    alignItems: "center",
    backgroundColor: theme.surface.control,
    borderColor: theme.border.hairline,
    borderCurve: "continuous",
    borderRadius: cornerRadius,
    borderWidth: 1,
    flexDirection: "row",
    gap: 8,
    paddingLeft: 14,
  }),
  focused: { borderColor: theme.border.strong },
  invalid: { borderColor: theme.text.danger },
  input: (isCode: boolean) => ({
    color: theme.text.primary,
    flex: 1,
    fontFamily: isCode ? INTERFACE_FONTS.mono : INTERFACE_FONTS.regular,
    fontSize: isCode ? 14 : 16,
    minHeight: TOUCH_TARGET_PT,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingRight: 10,
  }),
  multiline: { minHeight: 120, paddingBottom: 11, paddingTop: 11, verticalAlign: "top" },
}));
