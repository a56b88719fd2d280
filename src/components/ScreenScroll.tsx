/** A screen's scrolling content, inside the margins. It keeps the focused field above the keyboard. */
import type { ReactNode, Ref } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { SCREEN_MARGIN_PT } from "../styles/tokens";

/** Leaves room for a field's error text between the caret and the keyboard. */
const KEYBOARD_OFFSET_PT = 56;

const CONTENT_STYLE = { flexGrow: 1, gap: 22, padding: SCREEN_MARGIN_PT, paddingTop: 12 };

type ScreenScrollProps = { ref?: Ref<KeyboardAwareScrollViewRef>; children: ReactNode };

export function ScreenScroll({ ref, children }: ScreenScrollProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET_PT}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
