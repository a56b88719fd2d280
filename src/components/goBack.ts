import { router } from "expo-router";

/** Returns to the previous screen, or to the Library when a link opened the current one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
