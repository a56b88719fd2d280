/** Two buttons that set a connection's read option for an ambiguous number, date or totals row. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { SlotRemedy } from "../core/slots/slotIssues";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { READ_OPTION_CHOICES } from "./readOptionChoices";
import { useReadOptionChange } from "./useReadOptionChange";

type ReadOptionButtonsProps = { connectionId: string; remedy: SlotRemedy | null };

/** Renders nothing when `remedy` is not a read option. */
export function ReadOptionButtons({ connectionId, remedy }: ReadOptionButtonsProps): ReactNode {
  const { saveReadOptions, saveError } = useReadOptionChange(connectionId);
  if (remedy !== "hasTotalsRow" && remedy !== "decimalSeparator" && remedy !== "dateOrder")
    return null;
  return (
    <>
      <View style={styles.buttons}>
        {READ_OPTION_CHOICES[remedy].options.map(({ value, answer }) => (
          <Button
            key={answer}
            isCompact
            label={answer}
            variant="secondary"
            onPress={() => saveReadOptions({ [remedy]: value })}
            style={styles.button}
          />
        ))}
      </View>
      {saveError !== null && <Banner tone="danger" message={saveError} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1 },
});
