/** Jest runs the code below the screens in Node; Playwright covers the screens. */
module.exports = {
  testEnvironment: "node",
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.ts"],
  transform: { "\\.(m?js|tsx?)$": "@swc/jest" },
  transformIgnorePatterns: ["/node_modules/(?!(d3-[a-z]+|numfmt|jsonc-parser)/)"],
};
