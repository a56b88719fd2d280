/** Opens a sheet in which a cell, column, name or JSON path is typed instead of tapped. */
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { Button, IconButton } from "../../components/Button";
import { Sheet } from "../../components/Sheet";
import { TextField } from "../../components/TextField";
import type { Connection } from "../../core/schema/connection";

const TEXTS = {
  sheet: {
    title: "Type an address",
    label: "Cell, column or name",
    placeholder: "B2",
    hint: "B2 is a cell and B is a column. A name such as Revenue gives the cell to its right.",
    error: "The sheet has no such cell, column or name.",
  },
  json: {
    title: "Type a path",
    label: "Path",
    placeholder: "data.items[0].value",
    hint: 'Use [*] for all items, [-1] for the last one and [id="btc"] to find one.',
    error: "The data has nothing at this path.",
  },
};

type TypedFieldButtonProps = {
  connectionType: Connection["type"];
  selector: string;
  /** Returns false when `text` names nothing in the data. */
  onSubmit: (text: string) => boolean;
};

/** Holds its own text, because props reach a sheet's content one commit late. */
function SelectorForm({ connectionType, selector, onSubmit }: TypedFieldButtonProps): ReactNode {
  const [text, setText] = useState(selector);
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const { label, placeholder, hint, error } = TEXTS[connectionType];
  const submitText = (): void => setRejectedText(onSubmit(text) ? null : text);
  return (
    <>
      <TextField
        isCode
        label={label}
        placeholder={placeholder}
        hint={hint}
        enterKeyHint="done"
        value={text}
        error={text === rejectedText ? error : null}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label="Select" onPress={submitText} />
    </>
  );
}

export function TypedFieldButton({ onSubmit, ...props }: TypedFieldButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title } = TEXTS[props.connectionType];

  function submitSelector(text: string): boolean {
    if (!onSubmit(text)) return false;
    Keyboard.dismiss();
    setIsOpen(false);
    return true;
  }

  return (
    <>
      <IconButton label={title} icon="edit-3" onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SelectorForm key={props.selector} {...props} onSubmit={submitSelector} />
      </Sheet>
    </>
  );
}
