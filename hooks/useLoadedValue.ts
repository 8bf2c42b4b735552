import { useEffect, useEffectEvent, useState } from "react";

export type Loaded<Value> = { status: "loading" | "failed" } | { status: "loaded"; value: Value };

/** Calls `load` once for each `key`. The result for an earlier key is dropped. */
export function useLoadedValue<Value>(key: string, load: () => Promise<Value>): Loaded<Value> {
  const [result, setResult] = useState<{ key: string; state: Loaded<Value> } | null>(null);
  const loadValue = useEffectEvent(load);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ key, state: { status: "loaded", value } }),
      () => isCurrent && setResult({ key, state: { status: "failed" } })
    );
    return () => {
      isCurrent = false;
    };
  }, [key]);

  return result?.key === key ? result.state : { status: "loading" };
}
