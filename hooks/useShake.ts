import { useEffect, useEffectEvent } from "react";
import { useModals } from "../contexts/ModalContext";
import { useNewSearch } from "../contexts/NewSearchContext";
import { useServices } from "../contexts/ServicesContext";
import { useSetting } from "../contexts/UserDataContext";
import { advanceShakeState, INITIAL_SHAKE_STATE } from "../core/shake/detector";
import { useLoadedValue } from "./useLoadedValue";
import { useObservable } from "./useObservable";

/** Returns null until the device has answered. */
export function useHasAccelerometer(): boolean | null {
  const { accelerometer } = useServices();
  const availability = useLoadedValue("accelerometer", () => accelerometer.isAvailable());
  if (availability.status === "loading") {
    return null;
  }
  return availability.status === "loaded" && availability.value;
}

export function useIsShakeEnabled(): boolean {
  const hasAccelerometer = useHasAccelerometer();
  return useSetting("shakeEnabled") && hasAccelerometer === true;
}

export function useShakeToSearch(): void {
  const { accelerometer, isInForeground, playHapticTap } = useServices();
  const modals = useModals();
  const { startNewSearch } = useNewSearch();
  const isEnabled = useIsShakeEnabled();
  const isListening = useObservable(isInForeground) && isEnabled;

  const handleShake = useEffectEvent(() => {
    if (!modals.isAnyOpen()) {
      playHapticTap();
      startNewSearch();
    }
  });

  useEffect(() => {
    if (!isListening) {
      return;
    }
    let state = INITIAL_SHAKE_STATE;
    return accelerometer.subscribe((sample) => {
      state = advanceShakeState(state, sample);
      if (state.isTriggered) {
        handleShake();
      }
    });
  }, [accelerometer, isListening]);
}
