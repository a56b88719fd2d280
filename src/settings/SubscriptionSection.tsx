/** The subscription's status, with the actions to start, manage and restore it. */
import { format } from "date-fns/format";
import { router, useFocusEffect } from "expo-router";
import capitalize from "lodash/capitalize";
import { type ReactNode, useState } from "react";

import { Banner } from "../components/Banner";
import { ListCard } from "../components/Card";
import { Icon } from "../components/Icon";
import { ListRow } from "../components/ListRow";
import { Section } from "../components/Section";
import { Spinner } from "../components/Spinner";
import { type Notice, useRestorePurchases } from "../components/useRestorePurchases";
import { useStartOfToday } from "../components/useStartOfToday";
import type { Entitlement } from "../core/schema/entitlement";
import { useServices } from "../services/ServicesContext";
import { selectCanCreateDesign, selectEntitlement } from "../store/billingSlice";
import { useAppSelector } from "../store/hooks";

const MANAGE_SUBSCRIPTIONS_URL = "https://apps.apple.com/account/subscriptions";

/** During a billing grace period, an active entitlement has an `expiresAt` in the past. */
function describePeriod({ inTrial, expiresAt }: Entitlement, now: number): string {
  const status = inTrial ? "Free trial" : "Active";
  return expiresAt !== null && Date.parse(expiresAt) >= now
    ? `${status} until ${format(expiresAt, "MMM d, yyyy")}`
    : status;
}

export function SubscriptionSection(): ReactNode {
  const { device } = useServices();
  const entitlement = useAppSelector(selectEntitlement);
  const canCreateDesign = useAppSelector(selectCanCreateDesign);
  const today = useStartOfToday();
  const [notice, setNotice] = useState<Notice | null>(null);
  const { isRestoring, startRestore } = useRestorePurchases(setNotice);

  function openSubscriptionSettings(): void {
    device
      .openUrl(MANAGE_SUBSCRIPTIONS_URL)
      .catch(() => setNotice({ tone: "danger", message: "The App Store couldn't be opened." }));
  }

  // A notice describes an earlier entitlement, so it is cleared when the tab loses focus.
  useFocusEffect(() => () => setNotice(null));

  return (
    <Section title="Subscription">
      <ListCard>
        {entitlement.active ? (
          <ListRow
            icon="award"
            title="Inlay Unlimited"
            detail={describePeriod(entitlement, today)}
            value={capitalize(entitlement.plan ?? "")}
          />
        ) : (
          <ListRow
            icon="award"
            title="Free plan"
            detail={canCreateDesign ? "Your first design is free" : "Free design used"}
            value="See plans"
            onPress={() => router.navigate("/paywall")}
          />
        )}
        <ListRow
          role="link"
          icon="credit-card"
          title="Manage subscription"
          trailing={<Icon name="arrow-up-right" tone="secondary" />}
          onPress={openSubscriptionSettings}
        />
        <ListRow
          icon="rotate-ccw"
          title="Restore purchases"
          disabled={isRestoring}
          trailing={isRestoring ? <Spinner /> : null}
          onPress={startRestore}
        />
      </ListCard>
      {notice && <Banner {...notice} />}
    </Section>
  );
}
