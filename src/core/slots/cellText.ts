/** Reads a sheet cell or a JSON node as text, and recognizes empty cells and formula errors. */
import { isFilledText } from "../sources/parsedTable";
import type { JsonValue } from "../sources/parseSnapshot";

/** `undefined` is an excluded row of a sheet, or a key that one element lacks. */
export type Cell = JsonValue | undefined;

/** The names that Sheets and Excel use in English, German, Spanish, French, Italian and Dutch. */
const FORMULA_ERROR_PATTERN =
  /^(?:#(?:N\/[ABD]|NV|[¡¿]?(?:DIV\/0|DEEL\/0|REF|RIF|BEZUG|VERW|VALUE|VALEUR|VALORE?|WERT|WAARDE|NAME|NAAM|NOM(?:E|BRE)?|N[UÚ]M|ZAHL|GETAL|NULL|ERROR|SPILL|CALC)[!?])|(?:Loading|Wird geladen|Cargando|Chargement|Carregando|Caricamento|Laden)\s?(?:\.\.\.|…))$/i;

export function getCellText(cell: Cell): string {
  if (typeof cell === "string") return cell.trim();
  if (cell === null || cell === undefined) return "";
  if (typeof cell === "object") return Array.isArray(cell) ? "[…]" : "{…}";
  return String(cell);
}

export function isFilled(cell: Cell): boolean {
  return typeof cell === "string" ? isFilledText(cell) : cell !== null && cell !== undefined;
}

export function isFormulaError(text: string): boolean {
  return text !== "" && FORMULA_ERROR_PATTERN.test(text);
}
