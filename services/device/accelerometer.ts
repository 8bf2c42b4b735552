import { Accelerometer as ExpoAccelerometer } from "expo-sensors";
import type { Accelerometer } from "../services";

/** The detector needs 50 Hz. Android delivers somewhat less than the rate that is asked for. */
const SAMPLE_INTERVAL_MS = 14;

export const accelerometer: Accelerometer = {
  isAvailable: () => ExpoAccelerometer.isAvailableAsync(),
  subscribe(listener) {
    ExpoAccelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    // `timestamp` is the sensor's own clock, in seconds, so a busy JS thread does not distort it.
    const subscription = ExpoAccelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, timestampMs: timestamp * 1000 })
    );
    return () => subscription.remove();
  },
};
