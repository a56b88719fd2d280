/** The steps that put the widget on the Home Screen and choose its design. */
import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { ListCard } from "./Card";
import { ListRow } from "./ListRow";

const STEPS = [
  {
    title: "Touch and hold your Home Screen",
    detail: "Tap Edit, then Add Widget. On iOS 17, tap +.",
  },
  { title: "Search for Inlay", detail: "Choose a size and tap Add Widget." },
  {
    title: "Pick your design",
    detail: "Touch and hold the new widget, tap Edit Widget, then tap Design.",
  },
];

export function AddWidgetSteps(): ReactNode {
  return (
    <ListCard>
      {STEPS.map((step, index) => (
        <ListRow
          key={step.title}
          {...step}
          leading={
            <AppText variant="code" tone="secondary">
              {index + 1}
            </AppText>
          }
        />
      ))}
    </ListCard>
  );
}
