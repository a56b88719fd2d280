/** Asks for a template URL, and links the draft to it once it has returned a valid template. */
import { useState, type ReactNode } from "react";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Sheet } from "../../components/Sheet";
import { TextField } from "../../components/TextField";
import { useAppDispatch } from "../../store/hooks";
import { linkTemplate } from "../../store/templateThunks";

type TemplateLinkSheetProps = { designId: string; isOpen: boolean; onClose: () => void };

export function TemplateLinkSheet({
  designId,
  isOpen,
  onClose,
}: TemplateLinkSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const [url, setUrl] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isLinking, setIsLinking] = useState(false);

  async function submitUrl(): Promise<void> {
    setIsLinking(true);
    const result = await dispatch(linkTemplate(designId, url));
    setIsLinking(false);
    setErrorMessage(result.status === "error" ? result.message : null);
    if (result.status === "ok") onClose();
  }

  return (
    <Sheet title="Link template URL" isOpen={isOpen} onClose={onClose}>
      <AppText tone="secondary">
        Your widget follows the layout at this address whenever it changes. Your data and look stay
        yours.
      </AppText>
      <TextField
        isCode
        label="Template URL"
        placeholder="https://"
        inputMode="url"
        enterKeyHint="go"
        // The portal delivers props one commit late, so a controlled input would revert each keystroke.
        defaultValue={url}
        error={errorMessage}
        onChangeText={setUrl}
        onSubmitEditing={() => void submitUrl()}
      />
      <Button
        label="Link"
        disabled={url.trim() === ""}
        isBusy={isLinking}
        onPress={() => void submitUrl()}
      />
    </Sheet>
  );
}
