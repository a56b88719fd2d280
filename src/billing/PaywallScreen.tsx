/** The Paywall. It goes back once the user is entitled, and the previous screen continues. */
import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useEffect, useState, useTransition } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { goBack } from "../components/goBack";
import { Icon } from "../components/Icon";
import { Screen } from "../components/Screen";
import { ScreenScroll } from "../components/ScreenScroll";
import { Spinner } from "../components/Spinner";
import { type Notice, useRestorePurchases } from "../components/useRestorePurchases";
import type { PlanId } from "../core/schema/entitlement";
import type { Plan } from "../services/services";
import { useServices } from "../services/ServicesContext";
import { selectEntitlement } from "../store/billingSlice";
import { loadPlans, purchasePlan } from "../store/billingThunks";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import type { ThunkResult } from "../store/thunkTypes";
import { PlanPicker } from "./PlanPicker";
import { formatPlanTerms } from "./planText";
import { SampleWidgets } from "./SampleWidgets";

const TERMS_OF_USE_URL = "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/";

const BENEFITS = [
  "Create and duplicate unlimited designs",
  "Power them all from your sheets and APIs",
  "Keep every saved design, even if you cancel",
];

const RENEWAL_TERMS =
  "Billed to your Apple Account after any free trial. Renews automatically unless you cancel in the App Store at least 24 hours before the period ends.";

const PENDING_NOTICE: Notice = {
  icon: "clock",
  message: "Your purchase is pending",
  detail: "Inlay unlocks as soon as it is approved.",
};

export function PaywallScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const isEntitled = useAppSelector(selectEntitlement).active;
  const [plansResult, setPlansResult] = useState<ThunkResult<{ plans: Plan[] }> | null>(null);
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const [notice, setNotice] = useState<Notice | null>(null);
  const [isPurchasing, startTransition] = useTransition();
  const { isRestoring, startRestore } = useRestorePurchases(setNotice);
  const plans = plansResult?.status === "ok" ? plansResult.plans : [];
  const selectedPlan = plans.find(({ id }) => id === planId) ?? plans.at(0);

  useEffect(() => {
    if (plansResult === null) void dispatch(loadPlans()).then(setPlansResult);
  }, [dispatch, plansResult]);

  useFocusEffect(() => {
    if (isEntitled) goBack();
  });

  function startPurchase(plan: Plan): void {
    setNotice(null);
    startTransition(async () => {
      const result = await dispatch(purchasePlan(plan.id));
      if (result.status === "error") setNotice({ tone: "danger", message: result.message });
      if (result.status === "pending") setNotice(PENDING_NOTICE);
    });
  }

  function openTermsOfUse(): void {
    device
      .openUrl(TERMS_OF_USE_URL)
      .catch(() => setNotice({ tone: "danger", message: "The Terms of Use couldn't be opened." }));
  }

  return (
    <Screen
      title="Inlay Unlimited"
      actions={
        <Button
          isCompact
          label="Restore"
          variant="secondary"
          isBusy={isRestoring}
          disabled={isPurchasing}
          onPress={startRestore}
        />
      }
      footer={
        <>
          {notice && <Banner {...notice} />}
          <Button
            label="Subscribe"
            isBusy={isPurchasing}
            disabled={!selectedPlan || isRestoring}
            onPress={() => selectedPlan && startPurchase(selectedPlan)}
          />
          {selectedPlan && (
            <AppText variant="label" style={styles.centered}>
              {formatPlanTerms(selectedPlan)}
            </AppText>
          )}
        </>
      }
    >
      <ScreenScroll>
        <View style={styles.introduction}>
          <SampleWidgets />
          <AppText role="heading" variant="display" style={styles.centered}>
            Fill your Home Screen
          </AppText>
          <View style={styles.benefits}>
            {BENEFITS.map((benefit) => (
              <View key={benefit} style={styles.benefit}>
                <Icon name="check" size={16} />
                <AppText variant="detail" style={styles.benefitText}>
                  {benefit}
                </AppText>
              </View>
            ))}
          </View>
        </View>
        <View style={styles.plans}>
          {plansResult === null && <Spinner />}
          {plansResult?.status === "error" && (
            <Banner
              tone="warning"
              message={plansResult.message}
              action={{ label: "Try again", onPress: () => setPlansResult(null) }}
            />
          )}
          {selectedPlan && (
            <PlanPicker plans={plans} value={selectedPlan.id} onChange={setPlanId} />
          )}
        </View>
        <View>
          <AppText variant="detail" tone="secondary" style={[styles.centered, styles.terms]}>
            {RENEWAL_TERMS}
          </AppText>
          <View style={styles.links}>
            <Button
              isCompact
              role="link"
              variant="plain"
              label="Terms of Use"
              onPress={openTermsOfUse}
            />
            <Button
              isCompact
              role="link"
              variant="plain"
              label="Privacy Policy"
              onPress={() => router.navigate("/help/privacy")}
            />
          </View>
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  introduction: { flexGrow: 1, gap: 16, justifyContent: "center" },
  benefits: { alignSelf: "center", gap: 6, maxWidth: "100%" },
  benefit: { alignItems: "center", flexDirection: "row", gap: 8 },
  benefitText: { flexShrink: 1 },
  plans: { justifyContent: "center", minHeight: 100 },
  terms: { alignSelf: "center", fontSize: 12, lineHeight: 17, maxWidth: 335 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
