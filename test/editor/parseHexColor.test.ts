import { parseHexColor } from "../../src/editor/look/parseHexColor";

test.each([
  ["abc", "#aabbcc"],
  ["#AABBCC", "#aabbcc"],
  ["  #0f0 ", "#00ff00"],
  ["\t12aB9f\n", "#12ab9f"],
])("parses %j as %s", (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

test.each(["", "#", "ab", "abcd", "#aabbccdd", "red", "ggg", "a b c"])("rejects %j", (text) => {
  expect(parseHexColor(text)).toBeNull();
});
