/** Text fields that are bound to the Connection Editor's form: a plain one and a masked one. */
import { useState, type ComponentProps, type ReactNode } from "react";
import { useController, useFormContext, useWatch, type FieldPathByValue } from "react-hook-form";

import { IconButton } from "../../components/Button";
import { TextField } from "../../components/TextField";
import type { ConnectionFormValues } from "./connectionForm";

type FormFieldProps = Omit<ComponentProps<typeof TextField>, "value" | "error" | "ref"> & {
  name: FieldPathByValue<ConnectionFormValues, string>;
};

export function FormField({ name, onChangeText, ...props }: FormFieldProps): ReactNode {
  const { trigger } = useFormContext<ConnectionFormValues>();
  const { field, fieldState } = useController<ConnectionFormValues, typeof name>({ name });
  const { ref: registerInput, value, onChange } = field;
  return (
    <TextField
      {...props}
      ref={registerInput}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        // Test validates without submitting, so the form does not revalidate by itself.
        if (fieldState.error) void trigger(name);
        onChangeText?.(text);
      }}
    />
  );
}

type SecretFieldProps = Pick<FormFieldProps, "name" | "label"> & {
  /** The keychain has a value that an empty field keeps. */
  isKept: boolean;
};

export function SecretField({ isKept, ...props }: SecretFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const isEmpty = useWatch<ConnectionFormValues>({ name: props.name }) === "";
  return (
    <FormField
      {...props}
      isCode
      autoComplete="off"
      // Other keyboards apply Smart Punctuation, which turns two hyphens into a dash.
      keyboardType="ascii-capable"
      secureTextEntry={!isRevealed}
      placeholder={isKept ? "••••••••••••" : undefined}
      hint={isKept ? "Saved. Leave this empty to keep it." : undefined}
      trailing={
        !isEmpty && (
          <IconButton
            label={isRevealed ? "Hide the secret" : "Show the secret"}
            icon={isRevealed ? "eye-off" : "eye"}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
    />
  );
}
