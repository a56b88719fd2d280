/** The Settings tab. */
import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListCard } from "../components/Card";
import { ListRow } from "../components/ListRow";
import { Screen } from "../components/Screen";
import { ScreenScroll } from "../components/ScreenScroll";
import { Section } from "../components/Section";
import { DataSection } from "./DataSection";
import { HELP_TOPICS } from "./helpTopics";
import { SubscriptionSection } from "./SubscriptionSection";

export function SettingsScreen(): ReactNode {
  return (
    <Screen isTab title="Settings">
      <ScreenScroll>
        <SubscriptionSection />
        <Section title="Help and about">
          <ListCard>
            {HELP_TOPICS.map(({ id, icon, title }) => (
              <ListRow
                key={id}
                icon={icon}
                title={title}
                onPress={() => router.navigate(`/help/${id}`)}
              />
            ))}
            <ListRow icon="info" title="Version" value={Constants.expoConfig?.version} />
          </ListCard>
        </Section>
        <DataSection />
      </ScreenScroll>
    </Screen>
  );
}
