/** Searches the bundled templates and backgrounds. Every word of a query must match. */
import deburr from "lodash/deburr";
import words from "lodash/words";

import { BACKGROUNDS, findBackground } from "../core/appearance/backgrounds";
import { LAYOUTS } from "../core/layouts/layouts";
import type { Template } from "./templateData/template";
import { TEMPLATES } from "./templates";

/** A scene, or the plain color when `id` is `null`. */
export type BackgroundChoice = {
  id: string | null;
  name: string;
  moods: string[];
  category?: string;
};

const BACKGROUND_CHOICES: BackgroundChoice[] = [
  { id: null, name: "Plain color", moods: [] },
  ...BACKGROUNDS,
];
const MOODS = new Set(BACKGROUNDS.flatMap(({ moods }) => moods));

/** Ignores letter case, accents and punctuation. */
function splitWords(text: string): string[] {
  return words(deburr(text).toLowerCase());
}

function includesWord(texts: (string | undefined)[], word: string): boolean {
  return texts.join(" ").toLowerCase().includes(word);
}

export function searchTemplates(query: string): Template[] {
  const queryWords = splitWords(query);
  return TEMPLATES.filter(({ name, title, category, layoutId, styleId, backgroundId }) => {
    const texts = [
      name,
      title,
      category,
      LAYOUTS[layoutId].name,
      styleId,
      findBackground(backgroundId ?? null)?.name,
    ];
    // A final "s" is optional, so "charts" finds "Line chart".
    return queryWords.every((word) => includesWord(texts, word.replace(/(...)s$/, "$1")));
  });
}

/** A word that is a whole mood matches only the scenes with that mood, never a part of a name. */
export function searchBackgrounds(query: string): BackgroundChoice[] {
  const queryWords = splitWords(query);
  return BACKGROUND_CHOICES.filter(({ name, moods }) =>
    queryWords.every((word) =>
      MOODS.has(word) ? moods.includes(word) : includesWord([name, ...moods], word),
    ),
  );
}
