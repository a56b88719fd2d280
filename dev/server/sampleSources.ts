/** The sheets and endpoints that the fixture server answers for. */
import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { Behavior, SampleAuth, SampleSource } from "../fixtureProtocol";
import * as data from "./sampleData";

export const SAMPLE_API_ORIGIN = "https://api.example.com";
export const ECHO_SOURCE_ID = "echo";

const TAB_GIDS = ["0", "1841", "2207"];

export function createSheet(
  id: string,
  name: string,
  csvByTabName: Record<string, string>,
  behavior: Behavior = "ok",
): SampleSource {
  const spreadsheetId = `1${createHash("sha256").update(id).digest("base64url")}`;
  const tabs = Object.entries(csvByTabName).map(([tabName, body], tabIndex) => ({
    gid: TAB_GIDS[tabIndex],
    name: tabName,
    body,
  }));
  const query = behavior === "excel" ? "usp=sharing&rtpof=true" : "usp=sharing";
  const url = `https://docs.google.com/spreadsheets/d/${spreadsheetId}/edit?${query}`;
  return { id, name, type: "sheet", url, behavior, tabs, requests: [] };
}

export function createEndpoint(
  id: string,
  name: string,
  urlPath: string,
  content: string | object,
  auth?: SampleAuth,
): SampleSource {
  const body = typeof content === "string" ? content : JSON.stringify(content, null, 2);
  const url = new URL(urlPath, SAMPLE_API_ORIGIN).href;
  const tabs = [{ gid: "0", name, body }];
  return { id, name, type: "json", url, auth, behavior: "ok", tabs, requests: [] };
}

function createBearerAuth(secret: string): SampleAuth {
  return { mode: "bearer", name: "Authorization", secret };
}

/** Serves each CSV file in `directory` as a sheet, and each JSON file as an endpoint. */
export function readFileSources(directory: string): SampleSource[] {
  return readdirSync(directory)
    .filter((fileName) => /\.(csv|json)$/i.test(fileName))
    .map((fileName) => {
      const body = readFileSync(path.join(directory, fileName), "utf8");
      return /\.csv$/i.test(fileName)
        ? createSheet(fileName, fileName, { Sheet1: body })
        : createEndpoint(fileName, fileName, `/files/${encodeURIComponent(fileName)}`, body);
    });
}

const overviewTab = { Overview: data.OVERVIEW_CSV };

export const SAMPLE_SOURCES: SampleSource[] = [
  createSheet("metrics", "Company metrics", {
    ...overviewTab,
    Monthly: data.MONTHLY_CSV,
    Regions: data.REGIONS_CSV,
  }),
  createSheet("running", "Running log", { Runs: data.RUNNING_CSV }),
  createSheet("budget", "German budget", { Haushalt: data.BUDGET_CSV }),
  createEndpoint("stats", "Site statistics", "/v1/stats", data.STATS),
  createEndpoint(
    "revenue",
    "Revenue in cents",
    "/v1/balance",
    data.REVENUE,
    createBearerAuth("sample-token-revenue"),
  ),
  createEndpoint(
    "home",
    "Home Assistant",
    "/api/states",
    data.HOME_STATES,
    createBearerAuth("sample-token-home"),
  ),
  createEndpoint("status", "Service status", "/v1/status", data.SERVICE_STATUS, {
    mode: "headers",
    name: "X-Api-Key",
    secret: "sample-key-status",
  }),
  createEndpoint("prices", "Price history", "/v1/prices", data.PRICES, {
    mode: "query",
    name: "api_key",
    secret: "sample-key-prices",
  }),
  createEndpoint(ECHO_SOURCE_ID, "Request echo", "/v1/echo", { value: 42 }),
  createEndpoint("template", "Template URL", "/templates/goal.json", data.TEMPLATE),
  createSheet("private", "Private sheet", overviewTab, "login-page"),
  createSheet("deleted", "Deleted sheet", overviewTab, "deleted"),
  createSheet("excel", "Excel upload", overviewTab, "excel"),
  createSheet("rate-limited", "Rate-limited sheet", overviewTab, "rate-limited"),
  createSheet("slow", "Slow sheet", overviewTab, "timeout"),
  createSheet("oversized", "Oversized sheet", overviewTab, "oversized"),
];
