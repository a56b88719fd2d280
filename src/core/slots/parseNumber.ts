/**
 * Parses numbers at the speed that a column needs. Its cells share a few shapes, such as `$9,999.99`,
 * so the grammar runs once per shape and every later cell only has its digits collected.
 */
import type { DecimalSeparator } from "../schema/connection";
import { DAY_SECONDS, POWERS_OF_TEN, ZERO_CODE } from "./arithmetic";
import { type Cell, getCellText } from "./cellText";
import { applyNumberGrammar, type ParsedNumber } from "./numberGrammar";

type GetDecimalSeparator = () => DecimalSeparator | null;

/** A trie node for the characters read so far, in which all significant digits are one symbol. */
type ShapeNode = {
  afterDigit: ShapeNode | undefined;
  afterCharacter: Record<number, ShapeNode | undefined>;
  /** How a text that ends here reads with each separator; the same object when it is unambiguous. */
  withPoint: ParsedNumber | undefined;
  withComma: ParsedNumber | undefined;
};

const MAX_NUMBER_LENGTH = 80;
const MAX_SHAPE_COUNT = 200;
/** The digits, punctuation and currency signs of East Asian keyboards. */
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e\uffe5\uffe6]/;
/** Up to here an integer and a power of ten are exact, so their quotient is correctly rounded. */
const MAX_EXACT_DIGIT_COUNT = 15;

function createNode(): ShapeNode {
  return { afterDigit: undefined, afterCharacter: {}, withPoint: undefined, withComma: undefined };
}

let root = createNode();
let shapeCount = 0;

function cacheShape(text: string, withPoint: ParsedNumber, withComma: ParsedNumber): void {
  const { notation, digits, affixes } = withPoint;
  if (notation !== "decimal" && !digits.includes(":")) return;
  if (digits.length > MAX_EXACT_DIGIT_COUNT || /\d/.test(affixes.suffix)) return;
  if (++shapeCount % MAX_SHAPE_COUNT === 0) root = createNode();
  const firstDigitIndex = text.search(/[1-9]|$/);
  let node = root;
  for (let index = 0; index < text.length; index++) {
    const isDigit = index >= firstDigitIndex && /\d/.test(text[index]);
    if (isDigit) node = node.afterDigit ??= createNode();
    else node = node.afterCharacter[text.charCodeAt(index)] ??= createNode();
  }
  node.withPoint = withPoint;
  node.withComma = withComma;
}

function parseNewShape(
  text: string,
  getDecimalSeparator: GetDecimalSeparator,
): ParsedNumber | "ambiguous" | null {
  const trimmedText = text.trim();
  if (trimmedText !== text) return scanNumber(trimmedText, getDecimalSeparator);
  if (text === "" || text.length > MAX_NUMBER_LENGTH) return null;
  if (FULL_WIDTH_PATTERN.test(text)) return scanNumber(text.normalize("NFKC"), getDecimalSeparator);
  const withPoint = applyNumberGrammar(text, ".");
  if (!withPoint) return null;
  const otherReading = /[.,]\d{3}$/.test(withPoint.digits) ? applyNumberGrammar(text, ",") : null;
  const withComma =
    otherReading && otherReading.value !== withPoint.value ? otherReading : withPoint;
  cacheShape(text, withPoint, withComma);
  return chooseReading(withPoint, withComma, getDecimalSeparator);
}

function chooseReading(
  withPoint: ParsedNumber,
  withComma: ParsedNumber,
  getDecimalSeparator: GetDecimalSeparator,
): ParsedNumber | "ambiguous" {
  const decimalSeparator = withPoint === withComma ? "." : getDecimalSeparator();
  if (!decimalSeparator) return "ambiguous";
  return decimalSeparator === "." ? withPoint : withComma;
}

/** `mantissa` holds all digits of a cell. Returns `NaN` when minutes or seconds exceed 59. */
function getMagnitude({ notation, affixes, decimalCount }: ParsedNumber, mantissa: number): number {
  if (notation === "decimal") {
    const exponent = affixes.exponent - decimalCount;
    return exponent < 0 ? mantissa / POWERS_OF_TEN[-exponent] : mantissa * POWERS_OF_TEN[exponent];
  }
  const lastFieldScale = POWERS_OF_TEN[decimalCount + 2];
  const lastField = (mantissa % lastFieldScale) / POWERS_OF_TEN[decimalCount];
  let leadingValue = Math.floor(mantissa / lastFieldScale);
  if (notation === "h:mm:ss") {
    const minutes = leadingValue % 100;
    leadingValue = minutes < 60 ? Math.floor(leadingValue / 100) * 60 + minutes : NaN;
  }
  const seconds = (leadingValue * 60 + lastField) * (notation === "h:mm" ? 60 : 1);
  return lastField < 60 ? seconds / DAY_SECONDS : NaN;
}

/**
 * Returns `null` when `cell` is not a number. `getDecimalSeparator` is called only for digits with
 * two readings; if it returns `null`, the result is `ambiguous`. All cells of one shape share one
 * result object, so that a column allocates nothing; copy the result to retain its `value`.
 */
export function scanNumber(
  cell: Cell,
  getDecimalSeparator: GetDecimalSeparator,
): ParsedNumber | "ambiguous" | null {
  // Only a new shape is trimmed, because `trim` allocates for each cell in JavaScriptCore.
  const text = typeof cell === "string" ? cell : getCellText(cell);
  const { length } = text;
  let node: ShapeNode | undefined = root;
  let mantissa = 0;
  for (let index = 0; node && index < length; index++) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (digit >= 0 && digit <= 9 && (mantissa = mantissa * 10 + digit) > 0) node = node.afterDigit;
    else node = node.afterCharacter[digit + ZERO_CODE];
  }
  if (!node?.withPoint || !node.withComma) return parseNewShape(text, getDecimalSeparator);

  const number = chooseReading(node.withPoint, node.withComma, getDecimalSeparator);
  if (number === "ambiguous") return number;
  const magnitude = getMagnitude(number, mantissa);
  if (Number.isNaN(magnitude)) return null;
  number.value = magnitude && magnitude * number.affixes.sign;
  return number;
}

/** Parses `text` with a known `decimalSeparator`. The result is never ambiguous or shared. */
export function parseNumberWith(
  text: string,
  decimalSeparator: DecimalSeparator,
): ParsedNumber | null {
  const number = scanNumber(text, () => decimalSeparator) as ParsedNumber | null;
  return number && { ...number };
}
