/** The Connection Editor's link, with a Paste button. */
import { getStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { Button } from "../../components/Button";
import { isPastedChange, type ConnectionFormValues } from "./connectionForm";
import { FormField } from "./FormFields";

const PLACEHOLDERS = { sheet: "https://docs.google.com/…", json: "https://api.example.com/…" };
const SHARING_NOTE =
  "Share the sheet with “Anyone with the link”. That exposes the whole file, including its other tabs, to whoever has the link.";
const CREDENTIAL_NOTE = "The secret was taken out of the link, to be kept in the keychain.";

type LinkFieldProps = { sanitizedUrl: string | null; onPaste: () => void; onBlur: () => void };

export function LinkField({ sanitizedUrl, onPaste, onBlur }: LinkFieldProps): ReactNode {
  const { control, setError, setValue } = useFormContext<ConnectionFormValues>();
  const [type, url] = useWatch({ control, name: ["type", "url"] });
  const credentialNote = url === sanitizedUrl ? CREDENTIAL_NOTE : undefined;

  async function pasteLink(): Promise<void> {
    const text = (await getStringAsync().catch(() => "")).trim();
    if (text === "") return setError("url", { message: "Copy a link first, then tap Paste." });
    Keyboard.dismiss();
    setValue("url", text, { shouldDirty: true });
    onPaste();
  }

  return (
    <FormField
      name="url"
      label="Link"
      isCode
      inputMode="url"
      enterKeyHint="go"
      placeholder={PLACEHOLDERS[type]}
      hint={type === "sheet" ? SHARING_NOTE : credentialNote}
      trailing={
        <Button isCompact label="Paste" icon="clipboard" variant="plain" onPress={pasteLink} />
      }
      onBlur={onBlur}
      onChangeText={(text) => isPastedChange(url, text) && onPaste()}
      onSubmitEditing={onPaste}
    />
  );
}
