import { createConnection } from "../../src/core/schema/connection";
import { parseSnapshot } from "../../src/core/sources/parseSnapshot";

/** A string is a sheet's CSV; anything else is an endpoint's JSON. */
export function createConnectionData(content: unknown, id = "source") {
  const type = typeof content === "string" ? "sheet" : "json";
  const payload = typeof content === "string" ? content : JSON.stringify(content);
  return {
    connection: createConnection({ id, type, name: "My data", url: "https://example.com" }),
    parsedSnapshot: parseSnapshot(type, payload)!,
  };
}
