/** Finds the text by which a person recognizes an element of a JSON array. */
import { selectNodes } from "../../core/slots/jsonPath";
import type { JsonValue } from "../../core/sources/parseSnapshot";
import { truncateText } from "./snapshotLocation";

const NAME_PATHS = [
  ["name"],
  ["label"],
  ["title"],
  ["attributes", "friendly_name"],
  ["entity_id"],
  ["symbol"],
  ["date"],
  ["id"],
];

export function findItemName(element: JsonValue): string | null {
  for (const path of NAME_PATHS) {
    const [name] = selectNodes(element, path);
    if (typeof name === "string" && name.trim() !== "") return truncateText(name);
  }
  return null;
}
