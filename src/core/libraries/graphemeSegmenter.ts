/** The exports in use. A bundler keeps all exports of a module that is passed to `require`. */
export { collectGraphemes } from "unicode-segmenter/grapheme";
