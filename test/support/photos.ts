/** The tonal range of a photo that contains both black and white. */
export const FULL_TONAL_RANGE = { darkest: "#000000", lightest: "#ffffff" };
