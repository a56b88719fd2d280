/** Credits the bundled typefaces and icons, with each license's text on request. */
import { type ReactNode, useState } from "react";

import { AppText } from "../components/AppText";
import { Card, ListCard } from "../components/Card";
import { Icon } from "../components/Icon";
import { ListRow } from "../components/ListRow";
import { Section } from "../components/Section";
import { type License, LICENSES } from "./licenses";

function LicenseSection({ name, credits, text }: License): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section title={name}>
      <ListCard>
        {credits.map(({ family, copyright }) => (
          <ListRow key={family} title={family} detail={copyright} />
        ))}
        <ListRow
          title={isExpanded ? "Hide the license" : "Read the license"}
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} tone="secondary" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <Card>
            <AppText selectable variant="detail" tone="secondary">
              {text}
            </AppText>
          </Card>
        )}
      </ListCard>
    </Section>
  );
}

export function LicenseList(): ReactNode {
  return LICENSES.map((license) => <LicenseSection key={license.name} {...license} />);
}
