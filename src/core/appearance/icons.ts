/** The icons that a canvas can name, decoded to path commands on first use. */
import { PATH_OPCODE } from "../render/displayList";
import { memoizeResult } from "../slots/memoize";
import { ENCODED_ICONS } from "./icons.generated";

export const ICON_NAMES = Object.keys(ENCODED_ICONS);

function decodeIcon(iconName: string): number[] {
  const commands: number[] = [];
  for (const [, initial, digits] of ENCODED_ICONS[iconName].matchAll(/([A-Z])([^A-Z]*)/g)) {
    const coordinates = (digits.match(/../g) ?? []).map((pair) => parseInt(pair, 36));
    if (initial === "M") commands.push(PATH_OPCODE.move, ...coordinates);
    else if (initial === "L") commands.push(PATH_OPCODE.line, ...coordinates);
    else if (initial === "C") commands.push(PATH_OPCODE.close);
    else {
      // Degree elevation: each cubic control point is 2/3 of the way to the quadratic one.
      const endPoint = coordinates.slice(2);
      const controlPoints = [...commands.slice(-2), ...endPoint].map(
        (coordinate, index) => (coordinate + 2 * coordinates[index % 2]) / 3,
      );
      commands.push(PATH_OPCODE.cubic, ...controlPoints, ...endPoint);
    }
  }
  return commands;
}

/** Returns `PATH_OPCODE` commands with coordinates in 0..`ICON_VIEW_BOX_SIZE`. */
export function getIconCommands(iconName: string): number[] {
  return memoizeResult(ENCODED_ICONS, iconName, () => decodeIcon(iconName));
}
