/** The two example designs that the Library holds at the first launch. */
import type { Design } from "../core/schema/design";
import { createSampleDesigns } from "./templates";

export function createStarterDesigns(now: number): Design[] {
  return createSampleDesigns(["next-getaway", "reading-goal"], now).map((design) => ({
    ...design,
    id: `starter-${design.id}`,
    isStarter: true,
    status: "saved",
    savedAt: design.createdAt,
  }));
}
