/** The templates of the Personal category. */
import range from "lodash/range";

import { type TemplateDefinition } from "./template";

export const PERSONAL_TEMPLATES: TemplateDefinition[] = [
  {
    name: "Daily intention",
    title: "Today",
    size: "small",
    layoutId: "message",
    styleId: "editorial",
    backgroundId: "ember-sea",
    slots: { text: "Do one thing, and do it well.", caption: "A note to self" },
  },
  {
    name: "Reading goal",
    size: "small",
    layoutId: "progress-ring",
    styleId: "editorial",
    backgroundId: "walnut",
    slots: { value: { value: 17, target: 24 }, caption: "books this year" },
  },
  {
    name: "Priorities",
    title: "This week",
    size: "medium",
    layoutId: "list",
    styleId: "editorial",
    backgroundId: "misty-ridges",
    slots: { labels: ["Send proposal", "Book flights", "Call the bank", "Plan dinner"] },
  },
  {
    name: "Language streak",
    title: "Spanish",
    size: "small",
    layoutId: "key-number",
    styleId: "bold",
    backgroundId: "groove",
    slots: { value: 212, caption: "days in a row" },
  },
  {
    name: "Focus time",
    title: "Deep work",
    size: "medium",
    layoutId: "key-number",
    styleId: "minimal",
    backgroundId: "eclipse",
    slots: { value: { value: 3.5, format: '0.0" h"' }, caption: "today" },
  },
  {
    name: "Commit history",
    title: "Commits",
    size: "large",
    layoutId: "heatmap",
    styleId: "terminal",
    slots: {
      values: range(50).map((day) => ((day * day * 11 + day * 5) % 67) % 13),
      caption: "last 50 days",
    },
  },
];
