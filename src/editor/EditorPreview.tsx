/** The Editor's live preview. It shrinks while the keyboard is open, so that it stays visible. */
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { WidgetPreview } from "../components/DesignPreview";
import type { WidgetContent } from "../core/design/widgetContent";
import { SCREEN_MARGIN_PT } from "../styles/tokens";
import { PhotoGestureArea } from "./look/PhotoGestureArea";

const MAX_HEIGHT_FRACTION = 0.28;
const MAX_HEIGHT_FRACTION_WITH_KEYBOARD = 0.14;

type EditorPreviewProps = { content: WidgetContent; isPhotoAdjustable: boolean };

export function EditorPreview({ content, isPhotoAdjustable }: EditorPreviewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <View testID="editor-preview" style={styles.preview}>
      <WidgetPreview
        content={content}
        maxWidth={width - 2 * SCREEN_MARGIN_PT}
        maxHeight={
          height * (isKeyboardVisible ? MAX_HEIGHT_FRACTION_WITH_KEYBOARD : MAX_HEIGHT_FRACTION)
        }
      />
      {isPhotoAdjustable && content.design.photoUri !== null && (
        <PhotoGestureArea designId={content.design.id} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: "center", marginBottom: 6, marginTop: 4 },
});
