/** The target of a progress slot: a typed number, or a value from the slot's connection. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button, IconButton } from "../../components/Button";
import { describeSelector } from "../../components/slotText";
import type { ResolvedProgress } from "../../core/slots/resolvedSlot";
import { parseTargetSelector } from "../../core/slots/targetSelector";
import { BoundValueButton } from "./BoundValueButton";
import type { SlotControlProps } from "./slotControlProps";
import { createNumberCodec } from "./typedText";
import { useRegion } from "./useRegion";
import { NUMBER_INPUT_PROPS, ValueField } from "./ValueField";

export function TargetField(
  props: SlotControlProps & { resolvedSlot: ResolvedProgress },
): ReactNode {
  const { slot, resolvedSlot, connection, onChange, onType, onBlur, onPickField } = props;
  const region = useRegion();

  if (connection && slot.targetSelector !== null) {
    const binding = parseTargetSelector(slot.targetSelector, connection.type);
    return (
      <View style={styles.boundTarget}>
        <View style={styles.value}>
          <BoundValueButton
            value={`Target ${resolvedSlot.targetText}`}
            detail={
              describeSelector(binding, connection.type) +
              (binding.source === "column" ? " · Total" : "")
            }
            onPress={() => onPickField("target")}
          />
        </View>
        <IconButton
          label="Type the target instead"
          icon="x"
          onPress={() => onChange({ targetSelector: null })}
        />
      </View>
    );
  }
  return (
    <ValueField
      {...NUMBER_INPUT_PROPS}
      label="Target"
      value={slot.target}
      codec={createNumberCodec(resolvedSlot.numberFormat, region)}
      placeholder={resolvedSlot.target === null ? "Your goal" : resolvedSlot.targetText}
      hint={resolvedSlot.target ? undefined : "Set a target to show progress."}
      trailing={
        connection && (
          <Button
            isCompact
            label="From data"
            icon="link"
            variant="plain"
            onPress={() => onPickField("target")}
          />
        )
      }
      onChange={(target) => onType({ target })}
      onBlur={onBlur}
    />
  );
}

const styles = StyleSheet.create({
  boundTarget: { alignItems: "center", flexDirection: "row", gap: 8 },
  value: { flex: 1 },
});
