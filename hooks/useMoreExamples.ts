import { useEffect, useRef, useState } from "react";
import { useDictionary } from "../contexts/DictionaryContext";
import { useServices } from "../contexts/ServicesContext";
import type { Entry, SentencePair } from "../core/dictionary/types";
import { fetchMoreExamples } from "../core/online/more-examples";
import { useObservable } from "./useObservable";

export type MoreExamplesStatus = "idle" | "loading" | "finished";

type MoreExamples = {
  isOffered: boolean;
  status: MoreExamplesStatus;
  pairs: SentencePair[];
  load(): Promise<void>;
};

export function useMoreExamples(entry: Entry): MoreExamples {
  const { createExampleSource, isOnline } = useServices();
  const database = useDictionary();
  const isOffered = useObservable(isOnline) && createExampleSource !== null;
  const [status, setStatus] = useState<MoreExamplesStatus>("idle");
  const [pairs, setPairs] = useState<SentencePair[]>([]);
  const controller = useRef<AbortController | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function load(): Promise<void> {
    if (!createExampleSource) {
      return;
    }
    controller.current = new AbortController();
    setStatus("loading");
    try {
      setPairs(
        await fetchMoreExamples(createExampleSource(database), entry, controller.current.signal)
      );
      setStatus("finished");
    } catch {
      // A slow or refused request shows no error. The button is offered again.
      setStatus("idle");
    }
  }

  return { isOffered, status, pairs, load };
}
