/** Seeded randomness. Drawing is synchronous, so one `setSeed` call makes an image reproducible. */
import { createHash } from "node:crypto";

import { randomLcg, randomNormal } from "d3-random";
import { createNoise2D } from "simplex-noise";

let source = randomLcg(0);
let noise = createNoise2D(source);

export function setSeed(seed: string): void {
  source = randomLcg(createHash("sha256").update(seed).digest().readUInt32BE());
  noise = createNoise2D(source);
}

export function sampleRange(min: number, max: number): number {
  return min + source() * (max - min);
}

export function sampleNormal(mean: number, deviation: number): number {
  return randomNormal.source(source)(mean, deviation)();
}

/** One of the space-separated `colors`. */
export function sampleColor(colors: string): string {
  const items = colors.split(" ");
  return items[Math.floor(source() * items.length)];
}

/** Fractal simplex noise, roughly in -1..1. */
export function sampleNoise(x: number, y: number, octaveCount = 1): number {
  const detail = octaveCount > 1 ? sampleNoise(x * 2.03 + 17, y * 2.03 + 5, octaveCount - 1) : 0;
  return noise(x, y) + detail * 0.47;
}

/** Fractal noise with sharp maxima and smooth minima, roughly in 0..1.8. */
export function sampleRidgedNoise(x: number, y: number, octaveCount: number): number {
  const value = 1 - Math.abs(noise(x, y));
  if (octaveCount === 1) return value;
  const detail = sampleRidgedNoise(x * 2.1 + 17, y * 2.1 + 5, octaveCount - 1);
  return value + detail * (0.25 + 0.25 * value);
}
