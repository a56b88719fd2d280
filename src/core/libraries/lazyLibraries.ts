/**
 * Evaluates each library on first use. They build tables when evaluated, which would cost the
 * widget extension megabytes in timelines that never call them.
 */
import once from "lodash/once";

export const loadGraphemeSegmenter = once((): typeof import("./graphemeSegmenter") =>
  require("./graphemeSegmenter"),
);
export const loadJsoncParser = once((): typeof import("./jsoncParser") => require("./jsoncParser"));
export const loadLevenshtein = once((): typeof import("./levenshtein") => require("./levenshtein"));
export const loadNumfmt = once((): typeof import("./numfmt") => require("./numfmt"));
