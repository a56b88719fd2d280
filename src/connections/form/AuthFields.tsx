/** The auth mode of a JSON endpoint, and the secret fields of that mode. */
import type { ReactNode } from "react";
import { useController, useFieldArray, useFormContext, useWatch } from "react-hook-form";

import { Banner } from "../../components/Banner";
import { Button, IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import type { Connection } from "../../core/schema/connection";
import { EMPTY_HEADER, isSecretKept, type ConnectionFormValues } from "./connectionForm";
import { FormField, SecretField } from "./FormFields";

const AUTH_MODE_OPTIONS = [
  { value: "none", label: "None" },
  { value: "bearer", label: "Bearer" },
  { value: "headers", label: "Headers" },
  { value: "query", label: "Query key" },
] as const;

const KEYCHAIN_NOTE =
  "Secrets stay in this iPhone's keychain, and are sent only to this link's server.";

function HeaderFields({ isKept }: { isKept: (headerName: string) => boolean }): ReactNode {
  const { control } = useFormContext<ConnectionFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "headers" });
  const headers = useWatch({ control, name: "headers" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Header ${index + 1}`}>
          <FormField
            name={`headers.${index}.name`}
            label="Header name"
            isCode
            placeholder="X-Api-Key"
            trailing={
              fields.length > 1 && (
                <IconButton
                  label={`Remove header ${index + 1}`}
                  icon="trash-2"
                  variant="plain"
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <SecretField
            name={`headers.${index}.value`}
            label="Header value"
            isKept={isKept(headers[index]?.name ?? "")}
          />
        </Card>
      ))}
      <Button
        isCompact
        label="Add a header"
        icon="plus"
        variant="secondary"
        onPress={() => append(EMPTY_HEADER)}
      />
    </>
  );
}

type AuthFieldsProps = {
  saved: Connection | undefined;
  /** `saved`, provided that the keychain still has its secret. */
  secretOwner: Connection | undefined;
};

export function AuthFields({ saved, secretOwner }: AuthFieldsProps): ReactNode {
  const { control } = useFormContext<ConnectionFormValues>();
  const { value: authMode, onChange } = useController({ control, name: "authMode" }).field;
  const url = useWatch({ control, name: "url" });
  const isKept = (headerName?: string): boolean =>
    isSecretKept(secretOwner, { url, authMode }, headerName);
  const isSecretNeededAgain = authMode !== "none" && authMode === saved?.authMode && !isKept();

  return (
    <Section title="Authentication" footer={authMode === "none" ? undefined : KEYCHAIN_NOTE}>
      <SegmentedControl
        label="Authentication"
        options={AUTH_MODE_OPTIONS}
        value={authMode}
        onChange={onChange}
      />
      {isSecretNeededAgain && (
        <Banner
          tone="warning"
          message="Enter the secret again"
          detail={
            secretOwner
              ? "The saved one is never sent to another server."
              : "It's no longer on this iPhone."
          }
        />
      )}
      {authMode === "bearer" && (
        <Card>
          <SecretField name="secret" label="Token" isKept={isKept()} />
        </Card>
      )}
      {authMode === "query" && (
        <Card>
          <FormField name="queryParamName" label="Key name" isCode placeholder="api_key" />
          <SecretField name="secret" label="Key" isKept={isKept()} />
        </Card>
      )}
      {authMode === "headers" && <HeaderFields isKept={isKept} />}
    </Section>
  );
}
