/** The templates of the Business category. */
import { createMonthLabels, DOLLAR_FORMAT, type TemplateDefinition } from "./template";

export const BUSINESS_TEMPLATES: TemplateDefinition[] = [
  {
    name: "Monthly revenue",
    title: "Revenue",
    size: "small",
    layoutId: "key-number",
    styleId: "minimal",
    backgroundId: "aurora",
    slots: { value: { value: 24860, format: DOLLAR_FORMAT }, caption: "so far this month" },
  },
  {
    name: "New signups",
    size: "small",
    layoutId: "number-change",
    styleId: "bold",
    palette: "Cobalt",
    slots: { value: 1284, previousValue: 1092, caption: "vs. last week" },
  },
  {
    name: "Sales dashboard",
    title: "Sales this week",
    size: "medium",
    layoutId: "number-grid",
    styleId: "glass",
    backgroundId: "orbs",
    slots: {
      value: { value: 9420, format: DOLLAR_FORMAT },
      caption: "Revenue",
      value2: 186,
      caption2: "Orders",
      value3: "3.4%",
      caption3: "Conversion",
      value4: { value: 51, format: DOLLAR_FORMAT },
      caption4: "Per order",
    },
  },
  {
    name: "Revenue growth",
    size: "large",
    layoutId: "line-chart",
    styleId: "minimal",
    palette: "Paper",
    slots: {
      values: {
        value: [9800, 11200, 10900, 13400, 14100, 16800, 16200, 18900, 20400, 21100, 23300, 24860],
        format: DOLLAR_FORMAT,
      },
      labels: createMonthLabels(12),
    },
  },
  {
    name: "Top products",
    size: "large",
    layoutId: "value-list",
    styleId: "editorial",
    palette: "Newsprint",
    slots: {
      values: { value: [4820, 3610, 2940, 2180, 1760, 1240, 890], format: DOLLAR_FORMAT },
      labels: ["Espresso", "Filter", "Cold brew", "Pastries", "Beans", "Tea", "Gift cards"],
    },
  },
  {
    name: "API latency",
    size: "small",
    layoutId: "number-sparkline",
    styleId: "terminal",
    backgroundId: "signal",
    slots: {
      value: { value: 84, format: '0" ms"' },
      values: [112, 104, 118, 96, 101, 139, 122, 98, 91, 95, 88, 84],
      caption: "last 12 hours",
    },
  },
];
