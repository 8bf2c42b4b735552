import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useColors } from "../../hooks/useColors";
import type { FakeDevice } from "../fakes/fake-device";
import { DevPanel } from "./DevPanel";
import "./preview.css";

const MINIMUM_WIDTH_FOR_PANEL = 900;

/** The app in a phone-sized frame, beside the panel that drives the fake device. */
export function Preview({
  device,
  children,
}: {
  device: FakeDevice;
  children: ReactNode;
}): ReactNode {
  const { background } = useColors();
  const isFullWindow = useWindowDimensions().width < MINIMUM_WIDTH_FOR_PANEL;
  return (
    <>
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
