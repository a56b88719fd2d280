/** Maps each built-in layout to the function that builds its node tree. */
import type { LayoutNode } from "../render/nodes";
import type { BuiltInLayoutId } from "../schema/design";
import { buildBarChart, buildHeatmap, buildLineChart, buildNumberSparkline } from "./chartLayouts";
import { buildCountdown, buildCountdownProgress } from "./countdownLayouts";
import { buildDonutChart } from "./donutLayout";
import type { LayoutContext } from "./layoutContext";
import { buildList, buildValueList } from "./listLayouts";
import { buildNumberChange } from "./numberChangeLayout";
import { buildKeyNumber, buildMessage, buildNumberGrid, buildTwoNumbers } from "./numberLayouts";
import { buildGauge, buildProgressBar, buildProgressRing } from "./progressLayouts";
import { buildTripleRing } from "./tripleRingLayout";

export const LAYOUT_BUILDERS: Record<BuiltInLayoutId, (context: LayoutContext) => LayoutNode> = {
  "key-number": buildKeyNumber,
  "number-change": buildNumberChange,
  "two-numbers": buildTwoNumbers,
  "number-grid": buildNumberGrid,
  "number-sparkline": buildNumberSparkline,
  "progress-ring": buildProgressRing,
  "progress-bar": buildProgressBar,
  gauge: buildGauge,
  "triple-ring": buildTripleRing,
  "line-chart": buildLineChart,
  "bar-chart": buildBarChart,
  "donut-chart": buildDonutChart,
  "value-list": buildValueList,
  heatmap: buildHeatmap,
  list: buildList,
  countdown: buildCountdown,
  "countdown-progress": buildCountdownProgress,
  message: buildMessage,
};
