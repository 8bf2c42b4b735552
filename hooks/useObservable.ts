import { useSyncExternalStore } from "react";
import type { Observable } from "../services/services";

export function useObservable<Value>({ subscribe, getState }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getState);
}
