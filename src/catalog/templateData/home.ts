/** The templates of the Home category. */
import { type TemplateDefinition, WEEKDAY_LABELS } from "./template";

export const HOME_TEMPLATES: TemplateDefinition[] = [
  {
    name: "Indoor climate",
    title: "Living room",
    size: "small",
    layoutId: "two-numbers",
    styleId: "minimal",
    backgroundId: "eucalyptus",
    slots: {
      value: { value: 21.4, format: '0.0"°"' },
      caption: "Temperature",
      value2: "46%",
      caption2: "Humidity",
    },
  },
  {
    name: "Shopping list",
    title: "Market",
    size: "large",
    layoutId: "list",
    styleId: "minimal",
    backgroundId: "lemons",
    slots: {
      labels: [
        "Sourdough",
        "Tomatoes",
        "Fresh basil",
        "Olive oil",
        "Lemons",
        "Coffee beans",
        "Dark chocolate",
      ],
    },
  },
  {
    name: "Solar power",
    size: "small",
    layoutId: "gauge",
    styleId: "minimal",
    backgroundId: "palm-shadow",
    slots: { value: { value: 4.2, target: 6, format: '0.0" kW"' }, caption: "right now" },
  },
  {
    name: "Weekly forecast",
    title: "Daily highs",
    size: "medium",
    layoutId: "line-chart",
    styleId: "glass",
    backgroundId: "cloudbank",
    slots: {
      values: { value: [17, 19, 22, 21, 24, 26, 23], format: '0"°"' },
      labels: WEEKDAY_LABELS,
    },
  },
  {
    name: "Family note",
    title: "Reminder",
    size: "medium",
    layoutId: "message",
    styleId: "editorial",
    backgroundId: "poppies",
    slots: { text: "Picnic on Sunday", caption: "Bring the blanket" },
  },
  {
    name: "Home server",
    title: "Storage",
    size: "medium",
    layoutId: "progress-bar",
    styleId: "terminal",
    backgroundId: "slate",
    slots: { value: { value: 5.4, target: 8, format: '0.0" TB"' }, caption: "used" },
  },
];
