/** Gradient meshes, which SVG lacks: stacked strips that each have a horizontal gradient. */
import { type Point, SCENE_UNITS, tracePolygon } from "./geometry";
import { mapSteps, mixNumbers } from "./interpolation";
import { defineGradient, fillPath, type Markup } from "./svg";

type Vertex = { point: Point; color: string };
type TerrainSample = { slope: number; shadowDepth: number; height: number; proximity: number };

type Terrain = {
  horizonY: number;
  /** The tangent of the sun's elevation; the sun is at the left. */
  sunSlope: number;
  getHeight: (x: number, z: number) => number;
  getColor: (sample: TerrainSample) => string;
};

const COLUMN_COUNT = 500;
const ROW_COUNT = 560;
/** Hides the antialiased seam between two strips. */
const STRIP_OVERLAP_UNITS = 3;

function drawMesh(rows: Vertex[][]): Markup {
  return rows.slice(0, -1).map((row, rowIndex) => {
    const lowerEdge = rows[rowIndex + 1].map(
      ({ point: [x, y] }, columnIndex): Point => [
        x,
        Math.max(y, row[columnIndex].point[1]) + STRIP_OVERLAP_UNITS,
      ],
    );
    return fillPath(
      tracePolygon([...row.map(({ point }) => point), ...lowerEdge.reverse()]),
      defineGradient([0, 0], [SCENE_UNITS, 0], row.map(({ color }) => color).join(" ")),
    );
  });
}

/** A surface seen from above. `slope` is positive where it faces the light at the top left. */
export function drawSurface(
  getHeight: (x: number, y: number) => number,
  getColor: (slope: number, point: Point) => string,
): Markup {
  return drawMesh(
    mapSteps(ROW_COUNT, (rowProgress) =>
      mapSteps(COLUMN_COUNT, (columnProgress): Vertex => {
        const [x, y] = [columnProgress * SCENE_UNITS, rowProgress * SCENE_UNITS];
        const slope = getHeight(x + 0.6, y + 0.8) - getHeight(x, y);
        return { point: [x, y], color: getColor(slope, [x, y]) };
      }),
    ),
  );
}

/** A height field in perspective, with cast shadows. */
export function drawTerrain({ horizonY, sunSlope, getHeight, getColor }: Terrain): Markup {
  return drawMesh(
    mapSteps(ROW_COUNT, (rowProgress) => {
      const proximity = rowProgress ** 1.3;
      const scale = mixNumbers(0.5, 1.8, proximity);
      const [width, z] = [SCENE_UNITS / scale, Math.log(scale) * 1200];
      let shadowHeight = -Infinity;
      const sampleColumn = (progress: number): TerrainSample => {
        const x = (progress - 0.5) * width;
        const height = getHeight(x, z);
        shadowHeight = Math.max(height, shadowHeight - (sunSlope * width) / COLUMN_COUNT);
        const slope = (getHeight(x + 2, z - 0.6) - height) / 2;
        return { slope, shadowDepth: shadowHeight - height, height, proximity };
      };
      // Terrain beyond the left edge also casts shadows into the scene.
      mapSteps(COLUMN_COUNT / 5, (progress) => sampleColumn((progress - 1) / 5));
      return mapSteps(COLUMN_COUNT, (progress): Vertex => {
        const sample = sampleColumn(progress);
        const y = mixNumbers(horizonY, 1250, proximity) - sample.height * scale;
        return { point: [progress * SCENE_UNITS, y], color: getColor(sample) };
      });
    }),
  );
}
