/** The plans, side by side. App Review requires the billed price to be the most prominent text. */
import capitalize from "lodash/capitalize";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import type { PlanId } from "../core/schema/entitlement";
import type { Plan } from "../services/services";
import { RADIUS_PT } from "../styles/tokens";
import { BILLING_PERIODS, formatPlanTerms } from "./planText";

type PlanPickerProps = { plans: Plan[]; value: PlanId; onChange: (planId: PlanId) => void };

export function PlanPicker({ plans, value, onChange }: PlanPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {plans.map((plan) => {
        const isSelected = plan.id === value;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-label={`${capitalize(plan.id)}, ${formatPlanTerms(plan)}`}
            aria-checked={isSelected}
            onPress={() => onChange(plan.id)}
            style={styles.plan(isSelected)}
          >
            <View style={styles.header}>
              <AppText variant="metadata" tone="secondary">
                {plan.id}
              </AppText>
              <Icon
                name={isSelected ? "check-circle" : "circle"}
                tone={isSelected ? "primary" : "secondary"}
              />
            </View>
            <AppText variant="title">{plan.displayPrice}</AppText>
            <AppText variant="detail" tone="secondary">
              per {BILLING_PERIODS[plan.id]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { flexDirection: "row", gap: 12 },
  plan: (isSelected: boolean) => ({
    backgroundColor: theme.surface.raised,
    borderColor: isSelected ? theme.surface.action : theme.surface.raised,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.card,
    borderWidth: 2,
    flex: 1,
    padding: 14,
  }),
  header: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
    marginBottom: 4,
  },
}));
