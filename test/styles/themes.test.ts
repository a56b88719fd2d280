import { getMinContrast } from "../../src/core/appearance/colorMath";
import { THEMES } from "../../src/styles/themes";

test.each(Object.entries(THEMES))("all text in the %s theme reaches 4.5:1", (_name, theme) => {
  const { onAction, ...textColors } = theme.text;
  const surfaces = [
    theme.canvas,
    theme.surface.raised,
    theme.surface.sheet,
    ...Object.values(theme.statusFill),
  ];
  for (const color of Object.values({ ...textColors, ...theme.syntax })) {
    expect(getMinContrast(color, surfaces)).toBeGreaterThanOrEqual(4.5);
  }
  expect(getMinContrast(onAction, [theme.surface.action])).toBeGreaterThanOrEqual(4.5);
});
