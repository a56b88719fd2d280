/** Covers the preview, and turns a drag and a pinch into the placement of the design's photo. */
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type ComposedGesture } from "react-native-gesture-handler";

import { transformPhotoPlacement } from "../../core/render/photoCrop";
import { editDraft } from "../../store/draftThunks";
import { useAppDispatch } from "../../store/hooks";
import { useLookEditor } from "./useLookEditor";

type PhotoTransform = Parameters<typeof transformPhotoPlacement>[2];

const VOICEOVER_STEP_PT = 20;
const VOICEOVER_ACTIONS: Record<string, PhotoTransform> = {
  "Move left": { translationX: -VOICEOVER_STEP_PT },
  "Move right": { translationX: VOICEOVER_STEP_PT },
  "Move up": { translationY: -VOICEOVER_STEP_PT },
  "Move down": { translationY: VOICEOVER_STEP_PT },
};

function createPhotoGesture(
  onTransform: (transform: PhotoTransform) => void,
  onEnd: () => void,
): ComposedGesture {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange((event) => onTransform({ translationX: event.changeX, translationY: event.changeY }))
    .onFinalize(onEnd);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => onTransform({ scale: event.scaleChange }));
  return Gesture.Simultaneous(pan, pinch);
}

export function PhotoGestureArea({ designId }: { designId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { endUndoGroup } = useLookEditor(designId);
  const [dimensions, setDimensions] = useState({ width: 1, height: 1 });

  function transformPhoto(transform: PhotoTransform, undoGroup?: string): void {
    dispatch(
      editDraft(
        designId,
        (design) => ({
          ...design,
          photoPlacement:
            design.photoPlacement &&
            transformPhotoPlacement(design.photoPlacement, dimensions, transform),
        }),
        undoGroup,
      ),
    );
  }

  const gesture = createPhotoGesture(
    (transform) => transformPhoto(transform, "photo-gesture"),
    endUndoGroup,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label="Photo position"
        accessibilityActions={Object.keys(VOICEOVER_ACTIONS).map((name) => ({ name, label: name }))}
        onAccessibilityAction={(event) =>
          transformPhoto(VOICEOVER_ACTIONS[event.nativeEvent.actionName] ?? {})
        }
        onLayout={(event) => setDimensions(event.nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
