/** The Editor: the live preview above the Content, Look and Layout tabs. */
import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "../components/Banner";
import { Button, IconButton } from "../components/Button";
import { DiscardPrompt } from "../components/DiscardPrompt";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { ScreenScroll } from "../components/ScreenScroll";
import { SegmentedControl } from "../components/SegmentedControl";
import type { Design } from "../core/schema/design";
import { selectIsOffline } from "../store/appSlice";
import { useWidgetContent } from "../store/contentHooks";
import { selectDesign } from "../store/designsSlice";
import {
  draftRedone,
  draftUndone,
  selectCanRedo,
  selectCanUndo,
  selectDraft,
  selectIsDraftDirty,
} from "../store/draftsSlice";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { SCREEN_MARGIN_PT } from "../styles/tokens";
import { ContentTab } from "./content/ContentTab";
import { EditorPreview } from "./EditorPreview";
import { LayoutTab } from "./layout/LayoutTab";
import { TemplateErrorBanner } from "./layout/TemplateErrorBanner";
import { ContrastBanner } from "./look/ContrastBanner";
import { LookTab } from "./look/LookTab";
import { useOpenDraft } from "./useOpenDraft";

const TAB_OPTIONS = [
  { value: "content", label: "Content" },
  { value: "look", label: "Look" },
  { value: "layout", label: "Layout" },
] as const;

type EditorTab = (typeof TAB_OPTIONS)[number]["value"];

function HistoryButtons({ designId }: { designId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => selectCanUndo(state, designId));
  const canRedo = useAppSelector((state) => selectCanRedo(state, designId));
  return (
    <>
      <IconButton
        label="Undo"
        icon="corner-up-left"
        disabled={!canUndo}
        onPress={() => dispatch(draftUndone(designId))}
      />
      <IconButton
        label="Redo"
        icon="corner-up-right"
        disabled={!canRedo}
        onPress={() => dispatch(draftRedone(designId))}
      />
    </>
  );
}

function Editor({ draft, isDraftOwner }: { draft: Design; isDraftOwner: boolean }): ReactNode {
  const designId = draft.id;
  const content = useWidgetContent(draft);
  const isDirty = useAppSelector((state) => selectIsDraftDirty(state, designId));
  const isOffline = useAppSelector(selectIsOffline);
  const [tab, setTab] = useState<EditorTab>("content");
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const name = draft.name.trim() || "Untitled";

  return (
    <Screen
      title={name}
      actions={<HistoryButtons designId={designId} />}
      footer={
        <>
          {/* In the footer, the banner cannot move a color picker that is being dragged. */}
          {tab === "look" && <ContrastBanner design={content.design} />}
          <Button
            label="Review & Save"
            onPress={() => router.navigate(`/design/${designId}/review`)}
          />
        </>
      }
    >
      <View style={styles.top}>
        <EditorPreview content={content} isPhotoAdjustable={tab === "look"} />
        {isOffline && (
          <Banner tone="warning" icon="wifi-off" message="Offline, showing saved data" />
        )}
        <SegmentedControl
          isTabList
          label="Editor"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
      </View>
      <ScreenScroll key={tab} ref={scrollRef}>
        <TemplateErrorBanner templateUrl={draft.templateUrl} />
        {tab === "content" && <ContentTab draft={draft} />}
        {tab === "look" && (
          <LookTab content={content} scrollToEnd={() => scrollRef.current?.scrollToEnd()} />
        )}
        {tab === "layout" && <LayoutTab content={content} />}
      </ScreenScroll>
      <DiscardPrompt
        hasUnsavedChanges={isDirty && isDraftOwner}
        message={`Your changes to “${name}” haven't been saved.`}
      />
    </Screen>
  );
}

export function EditorScreen(): ReactNode {
  const { designId } = useLocalSearchParams<{ designId: string }>();
  const draft = useAppSelector((state) => selectDraft(state, designId));
  const isSaved = useAppSelector((state) => selectDesign(state, designId) !== undefined);
  const { isDraftOwner } = useOpenDraft(designId);

  if (draft) return <Editor key={designId} draft={draft} isDraftOwner={isDraftOwner} />;
  return (
    <Screen title="Editor">
      {!isSaved && (
        <EmptyState
          icon="trash-2"
          title="This design was deleted"
          message="Touch and hold the widget, tap Edit Widget, and pick another design."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: 10, paddingBottom: 6, paddingHorizontal: SCREEN_MARGIN_PT },
});
