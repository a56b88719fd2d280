/** Review: the draft at its real size on a wallpaper, what is still wrong with it, and Save. */
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router, useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";

import { AppText } from "../components/AppText";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { DraftRoute } from "../components/DraftRoute";
import { goBack } from "../components/goBack";
import { SampleBanner } from "../components/SampleBanner";
import { Screen } from "../components/Screen";
import { type GatedResult, useSubscriptionGate } from "../components/useSubscriptionGate";
import type { Design } from "../core/schema/design";
import { useWidgetContent } from "../store/contentHooks";
import { saveDraft } from "../store/designThunks";
import { selectIsDraftDirty } from "../store/draftsSlice";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { HomeScreenPreview } from "./HomeScreenPreview";
import { ContrastBanner } from "./look/ContrastBanner";

function Review({ draft }: { draft: Design }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runGatedAction = useSubscriptionGate();
  const content = useWidgetContent(draft);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasOtherDirtyDraft = useAppSelector((state) =>
    Object.keys(state.drafts).some(
      (designId) => designId !== draft.id && selectIsDraftDirty(state, designId),
    ),
  );
  const isTargetMissing = Object.values(content.resolvedSlots).some(
    (slot) => slot.kind === "progress" && slot.value !== null && !slot.target,
  );
  const warningMessage =
    Object.values(content.slotIssues).at(0)?.message ??
    (isTargetMissing ? "Set a target to show progress." : null);

  async function submitDraft(): Promise<GatedResult> {
    setIsSaving(true);
    const result = await dispatch(saveDraft(draft.id));
    setIsSaving(false);
    setErrorMessage(result.status === "error" ? result.message : null);
    // The user may have gone back during the write.
    if (result.status === "ok" && navigation.isFocused()) {
      void notificationAsync(NotificationFeedbackType.Success);
      // A widget tap can open this design above another Editor, whose draft must survive.
      if (hasOtherDirtyDraft) router.dismiss(2);
      else router.dismissTo({ pathname: "/", params: { savedDesignId: draft.id } });
    }
    return result;
  }

  return (
    <Screen
      title="Review"
      actions={
        <AppText variant="metadata" tone="secondary">
          {draft.size} · Actual size
        </AppText>
      }
      footer={
        <>
          {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
          {warningMessage !== null && (
            <Banner
              tone="warning"
              message={warningMessage}
              action={{ label: "Edit", onPress: goBack }}
            />
          )}
          <SampleBanner design={content.design} />
          <ContrastBanner design={content.design} />
          <Button label="Save" isBusy={isSaving} onPress={() => void runGatedAction(submitDraft)} />
        </>
      }
    >
      <HomeScreenPreview content={content} />
    </Screen>
  );
}

export function ReviewScreen(): ReactNode {
  return <DraftRoute>{(draft) => <Review draft={draft} />}</DraftRoute>;
}
