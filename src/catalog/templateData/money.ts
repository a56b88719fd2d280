/** The templates of the Money category. */
import { createMonthLabels, DOLLAR_FORMAT, type TemplateDefinition } from "./template";

export const MONEY_TEMPLATES: TemplateDefinition[] = [
  {
    name: "Savings goal",
    title: "House fund",
    size: "small",
    layoutId: "progress-bar",
    styleId: "editorial",
    backgroundId: "pine-fog",
    slots: { value: { value: 32400, target: 50000, format: DOLLAR_FORMAT }, caption: "saved" },
  },
  {
    name: "Portfolio",
    size: "small",
    layoutId: "number-sparkline",
    styleId: "minimal",
    backgroundId: "paper-waves",
    slots: {
      value: { value: 48215, format: DOLLAR_FORMAT },
      values: {
        value: [42100, 42900, 42400, 43800, 44600, 44100, 45300, 46400, 45900, 47200, 47600, 48215],
        format: DOLLAR_FORMAT,
      },
      caption: "past 12 weeks",
    },
  },
  {
    name: "Monthly spending",
    title: "Spending",
    size: "large",
    layoutId: "donut-chart",
    styleId: "minimal",
    palette: "Lilac",
    slots: {
      values: { value: [1450, 520, 310, 240, 180], format: DOLLAR_FORMAT },
      labels: ["Rent", "Food", "Travel", "Fun", "Bills"],
    },
  },
  {
    name: "Grocery budget",
    title: "Groceries",
    size: "small",
    layoutId: "gauge",
    styleId: "glass",
    backgroundId: "glazed-tile",
    slots: { value: { value: 385, target: 600, format: DOLLAR_FORMAT }, caption: "spent" },
  },
  {
    name: "Freelance income",
    title: "Invoiced",
    size: "medium",
    layoutId: "bar-chart",
    styleId: "minimal",
    palette: "Forest",
    slots: {
      values: { value: [4200, 5100, 3800, 6400, 5900, 7300], format: DOLLAR_FORMAT },
      labels: createMonthLabels(6),
    },
  },
];
