/** The Connection Editor: the form, Test with its preview or error, and Save. */
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { FormProvider, useController, useForm, useFormState } from "react-hook-form";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { DiscardPrompt } from "../../components/DiscardPrompt";
import { Screen } from "../../components/Screen";
import { ScreenScroll } from "../../components/ScreenScroll";
import { SegmentedControl } from "../../components/SegmentedControl";
import type { Connection } from "../../core/schema/connection";
import { hasSavedSecret, saveConnection } from "../../store/connectionThunks";
import { useAppDispatch } from "../../store/hooks";
import { AuthFields } from "./AuthFields";
import { createFormResolver, createFormValues, type ConnectionFormValues } from "./connectionForm";
import { FormField } from "./FormFields";
import { LinkField } from "./LinkField";
import { TabPicker } from "./TabPicker";
import { TestResultView } from "./TestResultView";
import { useConnectionTest } from "./useConnectionTest";
import { useLinkEntry } from "./useLinkEntry";

const MAX_NAME_LENGTH = 60;

const TYPE_OPTIONS = [
  { value: "sheet", label: "Google Sheet" },
  { value: "json", label: "JSON" },
] as const;

type ConnectionEditorProps = { saved?: Connection; onSaved: (connectionId: string) => void };

export function ConnectionEditor({ saved, onSaved }: ConnectionEditorProps): ReactNode {
  const dispatch = useAppDispatch();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isSecretStored, setIsSecretStored] = useState(true);
  const [storedConnectionId, setStoredConnectionId] = useState<string | null>(null);
  const secretOwner = isSecretStored ? saved : undefined;
  const form = useForm<ConnectionFormValues>({
    defaultValues: createFormValues(saved),
    resolver: createFormResolver(secretOwner),
  });
  const { control } = form;
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const { value: type, onChange: changeType } = useController({ control, name: "type" }).field;
  const { tabList, sanitizedUrl, applyLink, loadTabs, selectTab } = useLinkEntry(form, saved);
  const { testState, runTest } = useConnectionTest(form);

  const savedId = saved?.id;
  useEffect(() => {
    if (savedId) void dispatch(hasSavedSecret(savedId)).then(setIsSecretStored);
  }, [dispatch, savedId]);

  // Navigation waits for the render that turns the discard prompt off.
  const finishEditing = useEffectEvent(onSaved);
  useEffect(() => {
    if (storedConnectionId) finishEditing(storedConnectionId);
  }, [storedConnectionId]);

  function testLink(): void {
    applyLink();
    Keyboard.dismiss();
    void runTest(loadTabs);
  }

  async function storeValues(values: ConnectionFormValues): Promise<void> {
    const result = await dispatch(saveConnection(values));
    if (result.status === "ok") setStoredConnectionId(result.connectionId);
    else form.setError("root", { message: result.message });
  }

  function submitForm(): void {
    applyLink();
    void form.handleSubmit(storeValues)();
  }

  const footer = (
    <>
      {!!errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      <View style={styles.buttons}>
        <Button
          label="Test"
          variant="secondary"
          isBusy={testState.status === "running"}
          onPress={testLink}
          style={styles.button}
        />
        <Button
          label="Save"
          isBusy={isSubmitting || storedConnectionId !== null}
          onPress={submitForm}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Screen title={saved ? "Edit connection" : "New connection"} footer={footer}>
      <FormProvider {...form}>
        <ScreenScroll ref={scrollRef}>
          <SegmentedControl
            label="Type"
            options={TYPE_OPTIONS}
            value={type}
            onChange={changeType}
          />
          <LinkField sanitizedUrl={sanitizedUrl} onPaste={testLink} onBlur={applyLink} />
          <FormField name="name" label="Name" maxLength={MAX_NAME_LENGTH} enterKeyHint="done" />
          {type === "sheet" ? (
            <TabPicker
              tabList={tabList}
              hasTestFailed={testState.status === "error"}
              onSelect={(tab) => {
                selectTab(tab);
                void runTest();
              }}
            />
          ) : (
            <AuthFields saved={saved} secretOwner={secretOwner} />
          )}
          <TestResultView
            testState={testState}
            onResultLayout={() => scrollRef.current?.scrollToEnd()}
          />
        </ScreenScroll>
      </FormProvider>
      <DiscardPrompt
        hasUnsavedChanges={isDirty && storedConnectionId === null}
        message="This connection's details haven't been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 10 },
  button: { flex: 1 },
});
