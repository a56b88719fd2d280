/** The templates of the Fitness category. */
import range from "lodash/range";

import { type TemplateDefinition, WEEKDAY_LABELS } from "./template";

export const FITNESS_TEMPLATES: TemplateDefinition[] = [
  {
    name: "Daily steps",
    title: "Steps",
    size: "small",
    layoutId: "progress-ring",
    styleId: "minimal",
    backgroundId: "dunes",
    slots: { value: { value: 7420, target: 10000 }, caption: "today" },
  },
  {
    name: "Daily goals",
    title: "Activity",
    size: "medium",
    layoutId: "triple-ring",
    styleId: "minimal",
    palette: "Plum",
    slots: {
      value: { value: 480, target: 600 },
      caption: "Calories",
      value2: { value: 28, target: 45 },
      caption2: "Minutes",
      value3: { value: 11, target: 12 },
      caption3: "Floors",
    },
  },
  {
    name: "Running week",
    title: "Kilometers run",
    size: "small",
    layoutId: "bar-chart",
    styleId: "bold",
    palette: "Sunflower",
    slots: {
      values: { value: [5.2, 8.1, 3.4, 6.5, 4, 12.3, 7.6], format: "0.0" },
      labels: WEEKDAY_LABELS,
    },
  },
  {
    name: "Workout streak",
    title: "Workouts",
    size: "medium",
    layoutId: "heatmap",
    styleId: "minimal",
    backgroundId: "ferns",
    slots: {
      values: { value: range(50).map((day) => (day * day * 7 + day * 31) % 73), format: "0" },
      caption: "minutes a day",
    },
  },
  {
    name: "Sleep",
    size: "small",
    layoutId: "two-numbers",
    styleId: "minimal",
    backgroundId: "dandelion",
    slots: {
      value: { value: 7.8, format: '0.0" h"' },
      caption: "Last night",
      value2: { value: 7.2, format: '0.0" h"' },
      caption2: "Average",
    },
  },
];
