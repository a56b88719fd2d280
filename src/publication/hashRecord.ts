/** Hashes immutable JSON data, to detect that a published file's inputs have changed. */
import isPlainObject from "lodash/isPlainObject";
import sortBy from "lodash/sortBy";

import { hashText } from "../core/slots/hashText";

const hashesByRecord = new WeakMap<object, string>();

/** A record read from storage has the schema's key order, which can differ from the original's. */
function sortKeys(_key: string, value: object): object {
  return isPlainObject(value) ? Object.fromEntries(sortBy(Object.entries(value), 0)) : value;
}

export function hashRecord(record: object): string {
  const hash = hashesByRecord.get(record) ?? hashText(JSON.stringify(record, sortKeys));
  hashesByRecord.set(record, hash);
  return hash;
}
