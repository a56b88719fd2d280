/** The outcome of Test: a preview of the data, or the error and its remedy. */
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "../../components/Banner";
import type { ReadOptions } from "../../core/schema/connection";
import { getFetchRemedy } from "../../core/sources/fetchRemedies";
import { describeSnapshot, SnapshotPreview } from "../snapshot/SnapshotPreview";
import type { ConnectionFormValues } from "./connectionForm";
import type { TestState } from "./useConnectionTest";

const NO_AUTH_REMEDY = "It needs a token or key. Choose Bearer, Headers or Query key above.";

const INFERRED_READ_OPTIONS: ReadOptions = {
  headerRowIndex: null,
  hasTotalsRow: null,
  decimalSeparator: null,
  dateOrder: null,
};

type TestResultViewProps = {
  testState: TestState;
  onResultLayout: () => void;
};

export function TestResultView({ testState, onResultLayout }: TestResultViewProps): ReactNode {
  const { control } = useFormContext<ConnectionFormValues>();
  const [type, authMode] = useWatch({ control, name: ["type", "authMode"] });
  if (testState.status === "idle" || testState.status === "running") return null;
  return (
    <View onLayout={onResultLayout} style={styles.result}>
      {testState.status === "error" ? (
        <Banner
          tone="danger"
          message={testState.message}
          detail={
            testState.code === "unauthorized" && authMode === "none"
              ? NO_AUTH_REMEDY
              : getFetchRemedy(testState.code, type)
          }
        />
      ) : (
        <>
          <Banner
            tone="success"
            message={`Connected: ${describeSnapshot(testState.parsedSnapshot)}`}
          />
          <SnapshotPreview
            parsedSnapshot={testState.parsedSnapshot}
            readOptions={INFERRED_READ_OPTIONS}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: 8 },
});
