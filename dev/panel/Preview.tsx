import type { ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "../../constants/colors";
import type { FakeDevice } from "../fakes/fake-device";
import { DevPanel } from "./DevPanel";
import { PREVIEW_STYLES } from "./preview-styles";

const MINIMUM_WIDTH_FOR_PANEL = 900;

/** The app in a phone-sized frame, beside the panel that drives the fake device. */
export function Preview({
  device,
  children,
}: {
  device: FakeDevice;
  children: ReactNode;
}): ReactNode {
  const { background } = useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
  const isFullWindow = useWindowDimensions().width < MINIMUM_WIDTH_FOR_PANEL;
  return (
    <>
      <style>{PREVIEW_STYLES}</style>
      <main
        data-testid="phone"
        className={isFullWindow ? "frame is-full-window" : "frame"}
        style={{ background }}
      >
        {children}
      </main>
      <aside data-testid="panel" className="panel">
        <DevPanel device={device} />
      </aside>
    </>
  );
}
