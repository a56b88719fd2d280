/**
 * The bundled scene backgrounds. Designs store the ids, so an id never changes.
 * `npm run generate:scenes` limits each image to the tonal range in which its colors are readable.
 */
import type { DesignColors } from "../schema/design";

export const BACKGROUND_CATEGORIES = ["landscape", "botanical", "abstract", "material"] as const;

/** Width divided by height of every scene image; each widget size shows a centered crop. */
export const SCENE_ASPECT_RATIO = 1;

export type BackgroundCategory = (typeof BACKGROUND_CATEGORIES)[number];

export type Background = {
  id: string;
  name: string;
  moods: string[];
  category: BackgroundCategory;
  /** The file name in `assets/scenes` and `assets/scenes/tiles`. */
  asset: string;
  /** The default colors of a design on this scene; `bg` is representative of the image. */
  colors: DesignColors;
};

type Row = [id: string, name: string, moods: string, fg: string, bg: string, accent: string];

const ROWS: Record<BackgroundCategory, Row[]> = {
  landscape: [
    ["misty-ridges", "Misty Ridges", "calm dreamy light", "#0b1324", "#d9dcec", "#23357d"],
    ["aurora", "Aurora", "dreamy cool dark", "#ffffff", "#0a2a3a", "#7df5c8"],
    ["dunes", "Dunes", "warm earthy light", "#220c06", "#f6c9a0", "#74200c"],
    ["ember-sea", "Ember Sea", "warm romantic dark", "#ffffff", "#4a1238", "#ffc48a"],
    ["shoreline", "Shoreline", "fresh cheerful light", "#04181f", "#a5e2dc", "#04455c"],
    ["pine-fog", "Pine Fog", "moody calm dark", "#ffffff", "#1f423f", "#c4ebc0"],
    ["alpine-dawn", "Alpine Dawn", "cool fresh light", "#0d112b", "#d3d8f3", "#33298a"],
    ["canyon", "Canyon", "warm earthy bold dark", "#ffffff", "#43161f", "#ffcb94"],
    ["rolling-hills", "Rolling Hills", "fresh calm light", "#0b190b", "#d9e8b8", "#17481f"],
    ["moon-lake", "Moon Lake", "calm cool dark", "#ffffff", "#14265c", "#ffe3a3"],
    ["cloudbank", "Cloudbank", "dreamy soft light", "#14122b", "#cfdcf7", "#5a2280"],
    ["skyline", "Skyline", "moody energetic dark", "#ffffff", "#2b1a55", "#ffbfa0"],
    ["lavender", "Lavender", "romantic soft light", "#190c29", "#e6d3f0", "#4b1d8c"],
  ],
  botanical: [
    ["ferns", "Ferns", "moody earthy dark", "#ffffff", "#0c2a1d", "#b9ee8f"],
    ["blossom", "Blossom", "romantic soft light", "#260b16", "#fbe6e8", "#821440"],
    ["monstera", "Monstera", "bold fresh dark", "#ffffff", "#07302f", "#ffc2ae"],
    ["palm-shadow", "Palm Shadow", "warm minimal light", "#250e08", "#f9d0b8", "#7a2313"],
    ["dahlia", "Dahlia", "romantic elegant dark", "#ffffff", "#380a22", "#ffbccd"],
    ["eucalyptus", "Eucalyptus", "calm minimal light", "#0b1a16", "#e6ede3", "#17493c"],
    ["lily-pond", "Lily Pond", "calm dreamy dark", "#ffffff", "#0a2836", "#ffc0dc"],
    ["ginkgo", "Ginkgo", "warm elegant light", "#1f1403", "#fbefcf", "#633400"],
    ["dandelion", "Dandelion", "cool dreamy dark", "#ffffff", "#0b2255", "#b5dcff"],
    ["poppies", "Poppies", "cheerful romantic light", "#1f0e0b", "#fbeedd", "#85170f"],
    ["bamboo", "Bamboo", "calm fresh light", "#0a190c", "#e2efd3", "#154a20"],
    ["lemons", "Lemons", "cheerful playful light", "#081726", "#cde8f5", "#0c3d7a"],
  ],
  abstract: [
    ["orbs", "Orbs", "dreamy soft light", "#180f2b", "#eddff7", "#4d1f96"],
    ["eclipse", "Eclipse", "bold minimal dark", "#ffffff", "#0d0a1f", "#ffb98a"],
    ["bauhaus", "Bauhaus", "playful retro light", "#16120e", "#f5ead6", "#14387f"],
    ["paper-waves", "Paper Waves", "cool bold dark", "#ffffff", "#12309a", "#9fe8ff"],
    ["watercolor", "Watercolor", "soft cheerful light", "#171126", "#f8efe9", "#75174f"],
    ["contours", "Contours", "minimal focused dark", "#ffffff", "#151c21", "#ffc978"],
    ["groove", "Groove", "retro warm playful light", "#211006", "#fbe9c9", "#76250a"],
    ["ribbon", "Ribbon", "energetic elegant dark", "#ffffff", "#1a0d42", "#e0c2ff"],
    ["prism", "Prism", "fresh cool light", "#0e1426", "#e4ebf8", "#2a2e9c"],
    ["bokeh", "Bokeh", "cozy romantic dark", "#ffffff", "#2a0f17", "#ffcf87"],
    ["halftone", "Halftone", "energetic playful bold light", "#1f0a14", "#ffd95e", "#7a0c3c"],
    ["signal", "Signal", "focused retro dark", "#f4fff8", "#04140f", "#6bf5a5"],
  ],
  material: [
    ["marble", "Marble", "elegant minimal light", "#131417", "#efeeec", "#2b3750"],
    ["walnut", "Walnut", "cozy earthy warm dark", "#ffffff", "#472a19", "#ffd39b"],
    ["linen", "Linen", "cozy minimal soft light", "#1a140d", "#e9dfcd", "#1f3c63"],
    ["silk", "Silk", "elegant romantic dark", "#ffffff", "#3d1257", "#ffd2a1"],
    ["terrazzo", "Terrazzo", "playful retro light", "#1b1310", "#f6ece2", "#772513"],
    ["glazed-tile", "Glazed Tile", "elegant cool dark", "#ffffff", "#0a4444", "#ffdc9b"],
    ["kintsugi", "Kintsugi", "calm elegant light", "#0a1917", "#cfe4da", "#0d4a43"],
    ["denim", "Denim", "cozy cool dark", "#ffffff", "#1d3356", "#ffc880"],
    ["raked-sand", "Raked Sand", "calm focused earthy light", "#19140e", "#e8dfd0", "#5d3317"],
    ["fluted-glass", "Fluted Glass", "bold energetic dark", "#ffffff", "#261456", "#ffc4a8"],
    ["spun-metal", "Spun Metal", "focused minimal cool light", "#0e1116", "#d5d9df", "#0d388c"],
    ["slate", "Slate", "moody minimal dark", "#ffffff", "#262c33", "#a9d8f5"],
  ],
};

export const BACKGROUNDS: Background[] = BACKGROUND_CATEGORIES.flatMap((category) =>
  ROWS[category].map(([id, name, moods, fg, bg, accent]) => ({
    id,
    name,
    moods: moods.split(" "),
    category,
    asset: `${id}.jpg`,
    colors: { fg, bg, accent },
  })),
);

export function findBackground(id: string | null): Background | undefined {
  return BACKGROUNDS.find((background) => background.id === id);
}
