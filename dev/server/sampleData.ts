/** The initial contents of the sample sheets and endpoints. Dates end at the current day. */
import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";
import range from "lodash/range";

const RUN_COUNT = 300;
const ROUTES = ["Riverside", "Park loop", "Old town", "Hill repeats", "Canal path"];

function formatSheetDate(daysAgo: number): string {
  return format(subDays(Date.now(), daysAgo), "M/d/yyyy");
}

function createRunRow(runIndex: number): string {
  const distanceKm = 5 + runIndex / 75 + 1.6 * Math.sin(runIndex / 2.3) + (runIndex % 7 ? 0 : 4);
  const duration = new Date(distanceKm * (345 - runIndex / 10) * 1000).toISOString().slice(12, 19);
  const date = formatSheetDate(RUN_COUNT - 1 - runIndex);
  return [date, distanceKm.toFixed(1), duration, ROUTES[runIndex % ROUTES.length]].join();
}

export const OVERVIEW_CSV = `Metric,Value,Target
Customers,42,50
Revenue,"$8,200","$10,000"
Trial conversion,12.5%,15%
Open tickets,7,5
Next release,${formatSheetDate(-24)},
Status,On track,`;

export const MONTHLY_CSV = [
  "Month,Revenue,Customers",
  ...[3100, 3450, 3900, 3700, 4600, 5200, 5050, 6100, 6800, 7050, 7400, 8200].map(
    (revenue, monthIndex) =>
      `${format(subMonths(Date.now(), 11 - monthIndex), "MMM")},"$${revenue.toLocaleString("en-US")}",${Math.round(revenue / 195)}`,
  ),
].join("\n");

export const REGIONS_CSV = `Region,Revenue
North America,"$3,850"
Europe,"$2,400"
Asia Pacific,"$1,300"
Latin America,$650`;

export const RUNNING_CSV = [
  "Date,Distance (km),Duration,Route",
  ...range(RUN_COUNT).map(createRunRow),
].join("\n");

export const BUDGET_CSV = `Haushaltsbuch,,
,,
Kategorie,Ausgaben,Budget
Miete,"1.150,00 €","1.150,00 €"
Lebensmittel,"412,35 €","450,00 €"
Mobilität,"86,00 €","120,00 €"
Freizeit,"174,90 €","200,00 €"
Versicherungen,"138,25 €","140,00 €"
Summe,"1.961,50 €","2.060,00 €"`;

export const STATS = {
  data: {
    items: [
      { value: 42, label: "Users" },
      { value: 318, label: "Sessions" },
      { value: 1274, label: "Page views" },
    ],
  },
  uptime: 0.9993,
};

export const REVENUE = {
  object: "balance",
  available: [{ amount: 1284550, currency: "usd" }],
  pending: [{ amount: 96200, currency: "usd" }],
  monthly_goal: 1500000,
};

export const HOME_STATES = [
  ["sensor.living_room_temperature", "21.4", "Living room", "°C"],
  ["sensor.living_room_humidity", "46", "Humidity", "%"],
  ["sensor.solar_power", "3120", "Solar power", "W"],
  ["sensor.garden_moisture", "unavailable", "Garden moisture", "%"],
  ["lock.front_door", "locked", "Front door"],
].map(([entity_id, state, friendly_name, unit_of_measurement]) => ({
  entity_id,
  state,
  attributes: { friendly_name, unit_of_measurement },
}));

export const SERVICE_STATUS = {
  status: "All systems operational",
  open_incidents: 0,
  services: [
    { name: "API", latency_ms: 84 },
    { name: "Dashboard", latency_ms: 132 },
    { name: "Webhooks", latency_ms: 210 },
  ],
};

export const PRICES = {
  prices: range(90).map((dayIndex) => [
    subDays(Date.now(), 89 - dayIndex).getTime(),
    Math.round(5_800_000 + dayIndex * 9000 + 210_000 * Math.sin(dayIndex / 5)) / 100,
  ]),
};

export const TEMPLATE = {
  version: 1,
  slots: {
    revenue: { kind: "progress", label: "Revenue", default: "8200", target: 10000 },
    note: { kind: "text", label: "Note", default: "of the monthly goal" },
  },
  root: {
    type: "vstack",
    gap: 6,
    children: [
      { type: "spacer" },
      { type: "text", text: "{{revenue}}", fontSize: 34, fontWeight: "bold" },
      { type: "bar", slot: "revenue", color: "accent" },
      { type: "text", text: "{{revenue.percent}} {{note}}", fontSize: 12 },
    ],
  },
};
