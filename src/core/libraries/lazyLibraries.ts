/**
 * Evaluates each library on first use. They build tables when evaluated, which would cost the
 * widget extension megabytes in timelines that never call them.
 */
import { createLoader } from "./createLoader";

export const loadGraphemeSegmenter = createLoader((): typeof import("./graphemeSegmenter") =>
  require("./graphemeSegmenter"),
);
export const loadJsoncParser = createLoader((): typeof import("./jsoncParser") =>
  require("./jsoncParser"),
);
export const loadLevenshtein = createLoader((): typeof import("./levenshtein") =>
  require("./levenshtein"),
);
export const loadLodashGet = createLoader((): typeof import("lodash/get") => require("lodash/get"));
export const loadNumfmt = createLoader((): typeof import("./numfmt") => require("./numfmt"));
