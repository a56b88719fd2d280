/** Reads a CSV or JSON file as the Snapshot of a connection, under the limits of a real response. */
import path from "node:path";

import Papa from "papaparse";

import { createCanvasErrors } from "../../src/core/canvas/canvasErrors";
import { readJson } from "../../src/core/canvas/readJson";
import { createConnection } from "../../src/core/schema/connection";
import type { SlotData } from "../../src/core/slots/resolveSlots";
import { MAX_RESPONSE_BYTES } from "../../src/core/sources/connectionSource";
import { parseSnapshot } from "../../src/core/sources/parseSnapshot";
import { InputError } from "./inputError";

export const CONNECTION_ID = "data";

export function readSlotData(filePath: string, payload: string, now: number): SlotData {
  const fileName = path.basename(filePath);
  if (Buffer.byteLength(payload) > MAX_RESPONSE_BYTES) {
    const message = `${fileName} is larger than ${MAX_RESPONSE_BYTES / 1024} KB.`;
    throw new InputError([{ line: 1, message }]);
  }
  const type = /\.json$/i.test(fileName) ? "json" : "sheet";
  const parsedSnapshot = parseSnapshot(type, payload);
  if (!parsedSnapshot) {
    const offset =
      type === "json"
        ? readJson(payload).issues[0]?.offset
        : Papa.parse(payload, { delimiter: "," }).errors[0]?.index;
    const message = `${fileName} is not valid ${type === "json" ? "JSON" : "comma-separated UTF-8 CSV"}.`;
    throw new InputError(createCanvasErrors(payload, [{ offset: offset ?? 0, message }]));
  }
  return {
    connection: createConnection({ id: CONNECTION_ID, type, url: "" }),
    snapshot: { parsedSnapshot, fetchedAt: new Date(now).toISOString() },
  };
}
