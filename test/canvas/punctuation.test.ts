import fc from "fast-check";

import { normalizePunctuation } from "../../src/core/canvas/normalizePunctuation";
import { parseCanvas } from "../../src/core/canvas/parseCanvas";
import { PROPERTY_OPTIONS } from "../slots/readSlots";

test.each([
  ["{ “a”: “b” }", '{ "a": "b" }'],
  ["{”a”:”b”,“c“:““}", '{"a":"b","c":""}'],
  ['{ "a”: "b", “c": “d” }', '{ "a": "b", "c": "d" }'],
  ["{ „a“: «b» }", '{ "a": "b" }'],
  ["[“a”, “b”,\r\n“c”\r\n]", '["a", "b",\r\n"c"\r\n]'],
  ["{ “a”: “She said “yes”, twice” }", '{ "a": "She said “yes”, twice" }'],
  ["{ “a”: ““Quoted”” }", '{ "a": "“Quoted”" }'],
  ["{ “a”: “A 27” screen” }", '{ "a": "A 27” screen" }'],
  ['{ “a”: "“b”: “c”, it’s\u00a0kept" }', '{ "a": "“b”: “c”, it’s\u00a0kept" }'],
  ['\ufeff{\u00a0"a": 1 }', ' { "a": 1 }'],
])("%s", (text, expected) => {
  expect(normalizePunctuation(text)).toBe(expected);
});

test("a canvas typed with smart punctuation is valid", () => {
  const { document } = parseCanvas("{“version”: 1, “root”: {“type”: “text”, “text”: “Say “hi””}}");
  expect(document?.root).toEqual({ type: "text", text: "Say “hi”" });
});

const punctuationArbitrary = fc.string({ unit: fc.constantFrom(...'“”„«»"\\:,{}[] \n\u00a0a') });

test("valid JSON is never changed", () => {
  const objectArbitrary = fc.dictionary(punctuationArbitrary, fc.array(punctuationArbitrary));
  fc.assert(
    fc.property(objectArbitrary, fc.nat(2), (value, indentation) => {
      const text = JSON.stringify(value, null, indentation);
      expect(normalizePunctuation(text)).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

test("offsets are kept", () => {
  fc.assert(
    fc.property(punctuationArbitrary, (text) => {
      expect(normalizePunctuation(text)).toHaveLength(text.length);
    }),
    PROPERTY_OPTIONS,
  );
});
