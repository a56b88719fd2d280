/** The choice among the three widget sizes. */
import capitalize from "lodash/capitalize";
import type { ReactNode } from "react";

import { WIDGET_SIZES, type WidgetSize } from "../core/schema/design";
import type { ChoiceProps } from "./choiceProps";
import { SegmentedControl } from "./SegmentedControl";

const SIZE_OPTIONS = WIDGET_SIZES.map((size) => ({ value: size, label: capitalize(size) }));

export function SizeControl(props: Pick<ChoiceProps<WidgetSize>, "value" | "onChange">): ReactNode {
  return <SegmentedControl label="Widget size" options={SIZE_OPTIONS} {...props} />;
}
