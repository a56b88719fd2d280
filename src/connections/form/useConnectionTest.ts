/** Runs the Connection Editor's Test, and drops its result as soon as the request changes. */
import cloneDeep from "lodash/cloneDeep";
import { useEffect, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { testConnection, type TestResult } from "../../store/connectionThunks";
import { useAppDispatch } from "../../store/hooks";
import type { ConnectionFormValues } from "./connectionForm";

const REQUEST_FIELDS = [
  "type",
  "url",
  "sheetGid",
  "authMode",
  "queryParamName",
  "secret",
  "headers",
] as const;

export type TestState = TestResult | { status: "idle" } | { status: "running" };

type ConnectionTest = {
  testState: TestState;
  /** `prepareRequest` runs first, as part of the test; its result says whether to go on. */
  runTest: (prepareRequest?: () => Promise<boolean>) => Promise<void>;
};

export function useConnectionTest(form: UseFormReturn<ConnectionFormValues>): ConnectionTest {
  const dispatch = useAppDispatch();
  const [testState, setTestState] = useState<TestState>({ status: "idle" });
  const testedRequestRef = useRef<string | null>(null);
  const { subscribe, getValues, trigger } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => {
          const testedRequest = testedRequestRef.current;
          if (testedRequest === null || testedRequest === JSON.stringify(getValues(REQUEST_FIELDS)))
            return;
          testedRequestRef.current = null;
          setTestState({ status: "idle" });
        },
      }),
    [subscribe, getValues],
  );

  function startRequest(): string {
    const request = JSON.stringify(getValues(REQUEST_FIELDS));
    testedRequestRef.current = request;
    setTestState({ status: "running" });
    return request;
  }

  async function runTest(prepareRequest?: () => Promise<boolean>): Promise<void> {
    if (!(await trigger(REQUEST_FIELDS, { shouldFocus: true }))) return;
    startRequest();
    if (prepareRequest && !(await prepareRequest())) return;
    const request = startRequest();
    const result = await dispatch(testConnection(cloneDeep(getValues())));
    if (testedRequestRef.current === request) setTestState(result);
  }

  return { testState, runTest };
}
