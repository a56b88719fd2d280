/**
 * The dev entry point. A phone-sized window runs the app with fake services. A wide window shows
 * the dev page, whose iPhone frame loads this same entry point in a phone-sized iframe.
 */
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { router } from "expo-router";

import { AppRoot } from "../src/AppRoot";
import { createStore } from "../src/store/createStore";
import { addDeviceListener, getDeviceState } from "./fakes/deviceState";
import { loadFakePhotoLibrary } from "./fakes/fakePhotoLibrary";
import { fakeServices } from "./fakes/fakeServices";
import { DevPage } from "./page/DevPage";

const DEV_PAGE_MIN_WIDTH_PX = 900;

async function registerApp(): Promise<void> {
  const services = { ...fakeServices, photoLibrary: await loadFakePhotoLibrary() };
  const store = createStore(services);
  document.body.classList.toggle("framed-app", window.frameElement !== null);
  addDeviceListener(() => router.navigate(getDeviceState().deepLink.path), "deepLink");
  registerRootComponent(() => <AppRoot store={store} services={services} />);
}

if (location.search === "?panels") registerRootComponent(() => <DevPage hasApp={false} />);
else if (innerWidth >= DEV_PAGE_MIN_WIDTH_PX) registerRootComponent(() => <DevPage hasApp />);
else void registerApp();
