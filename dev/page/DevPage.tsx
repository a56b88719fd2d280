/** The dev page: the app and a simulated Home Screen, beside device controls and sample sources. */
import "./devPage.css";
import "./phone.css";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";

import { FONT_ASSETS } from "../../src/catalog/fontAssets.generated";
import { DeviceControls } from "./DeviceControls";
import { HomeScreen } from "./HomeScreen";
import { PhoneFrame } from "./PhoneFrame";
import { SourceList } from "./SourceList";

export function DevPage({ hasApp }: { hasApp: boolean }): ReactNode {
  useFonts(FONT_ASSETS);
  return (
    <main className="dev-page">
      {hasApp && (
        <PhoneFrame label="Inlay">
          <iframe title="Inlay" src={location.href} />
        </PhoneFrame>
      )}
      <PhoneFrame label="Home Screen" hasDarkContent>
        <HomeScreen />
      </PhoneFrame>
      <aside>
        <SourceList />
        <DeviceControls />
      </aside>
    </main>
  );
}
