/** An iPhone bezel with a status bar and a home indicator, scaled to the window. */
import Feather from "@expo/vector-icons/Feather";
import { format } from "date-fns/format";
import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useDeviceState } from "./useDeviceState";

/** A 393 x 852 screen with a 12-pixel bezel. */
const FRAME = { width: 417, height: 876 };
const PAGE_MARGINS_PX = 76;
const MAX_WINDOW_WIDTH_FRACTION = 0.3;

type PhoneFrameProps = { label: string; hasDarkContent?: boolean; children: ReactNode };

export function PhoneFrame({ label, hasDarkContent, children }: PhoneFrameProps): ReactNode {
  const { now, isOffline } = useDeviceState();
  const { width, height } = useWindowDimensions();
  const scale = clamp(
    Math.min(
      (height - PAGE_MARGINS_PX) / FRAME.height,
      (width * MAX_WINDOW_WIDTH_FRACTION) / FRAME.width,
    ),
    0.6,
    1,
  );
  return (
    <section className="phone" aria-label={label}>
      <h2>{label}</h2>
      <div style={{ width: FRAME.width * scale, height: FRAME.height * scale }}>
        <div
          className="bezel"
          style={{
            ...FRAME,
            transform: `scale(${scale})`,
            color: hasDarkContent ? "white" : undefined,
          }}
        >
          <div className="screen">{children}</div>
          <div className="status-bar" aria-hidden>
            <span>{format(now, "h:mm")}</span>
            <span className="camera-cutout" />
            <span>
              <Feather name={isOffline ? "wifi-off" : "wifi"} size={17} color="currentColor" />
              <Feather name="battery" size={22} color="currentColor" />
            </span>
          </div>
        </div>
      </div>
    </section>
  );
}
