import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { createStore } from "zustand/vanilla";
import type { Observable } from "../services";

export function observeNetwork(): Observable<boolean> {
  const store = createStore(() => false);
  // Android's isInternetReachable depends on Google's probe, which filtered networks block.
  const handleState = ({ isConnected }: NetworkState): void => store.setState(isConnected === true);
  addNetworkStateListener(handleState);
  getNetworkStateAsync().then(handleState, () => store.setState(false));
  return store;
}
