/** The example canvases. Together they use every node type, and a test validates each one. */
import { addDays } from "date-fns/addDays";

import type { CanvasDocument } from "../../core/canvas/canvasSchema";
import { formatIsoDate } from "../../core/slots/dates";
import dashboard from "./dashboard.json";
import goalRing from "./goalRing.json";
import status from "./status.json";
import topFive from "./topFive.json";
import trip from "./trip.json";
import week from "./week.json";

const SAMPLE_DAYS_UNTIL_DEPARTURE = 24;

type CanvasExample = { name: string; description: string; document: CanvasDocument };

export function createCanvasExamples(now: number): CanvasExample[] {
  const departureDate = formatIsoDate(addDays(now, SAMPLE_DAYS_UNTIL_DEPARTURE).getTime());
  const datedTrip = { ...trip, slots: { departure: { kind: "date", default: departureDate } } };
  return [
    { name: "Dashboard", description: "Three metrics, with a goal", document: dashboard },
    { name: "Top five", description: "A row and a bar for each item", document: topFive },
    { name: "Uptime", description: "Turns red below a threshold", document: status },
    { name: "Daily steps", description: "A ring with content inside", document: goalRing },
    { name: "Sleep", description: "A column for each day", document: week },
    { name: "Next trip", description: "A countdown beside a picture", document: datedTrip },
  ] as CanvasExample[];
}
