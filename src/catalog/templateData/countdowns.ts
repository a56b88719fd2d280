/** The templates of the Countdowns category. */
import { addYears } from "date-fns/addYears";
import { startOfYear } from "date-fns/startOfYear";

import { createRelativeDate, type TemplateDefinition } from "./template";

export const COUNTDOWN_TEMPLATES: TemplateDefinition[] = [
  {
    name: "Next getaway",
    title: "Lisbon",
    size: "small",
    layoutId: "countdown",
    styleId: "bold",
    backgroundId: "shoreline",
    slots: { date: createRelativeDate(24), caption: "until takeoff" },
  },
  {
    name: "Wedding day",
    title: "Our wedding",
    size: "small",
    layoutId: "countdown",
    styleId: "editorial",
    backgroundId: "blossom",
    slots: { date: createRelativeDate(128), caption: "until “I do”" },
  },
  {
    name: "Product launch",
    title: "Launch",
    size: "medium",
    layoutId: "countdown-progress",
    styleId: "terminal",
    backgroundId: "contours",
    slots: {
      date: createRelativeDate(18),
      startDate: createRelativeDate(-42),
      caption: "Version 2.0",
    },
  },
  {
    name: "Year in progress",
    title: "This year",
    size: "medium",
    layoutId: "countdown-progress",
    styleId: "minimal",
    backgroundId: "silk",
    slots: {
      date: (now) => addYears(startOfYear(now), 1),
      startDate: (now) => startOfYear(now),
      caption: "until New Year",
    },
  },
  {
    name: "Birthday",
    size: "small",
    layoutId: "countdown",
    styleId: "glass",
    backgroundId: "bokeh",
    slots: { date: createRelativeDate(9), caption: "until cake" },
  },
];
