export { RootLayout as default } from "../navigation/RootLayout";

/** Keeps the Library below a screen that a widget tap opens on a cold start. */
export const unstable_settings = { anchor: "(tabs)" };
