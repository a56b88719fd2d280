/** The production implementation of every service. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fetch } from "expo/fetch";

import { widgetBridge } from "../../../modules/widget-bridge/widgetBridge";
import { createConnectionSource } from "../createConnectionSource";
import type { Services } from "../services";
import { billing } from "./billing";
import { device } from "./device";
import { photoLibrary } from "./photoLibrary";
import { secretStore } from "./secretStore";

export const iosServices: Services = {
  billing,
  connectionSource: createConnectionSource(fetch),
  device,
  keyValueStorage: AsyncStorage,
  photoLibrary,
  secretStore,
  widgetBridge,
};
