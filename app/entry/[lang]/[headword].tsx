import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EntryScreen } from "../../../components/entry/EntryScreen";
import { BadLinkScreen } from "../../../components/message/MessageScreen";

export default function EntryRoute(): ReactNode {
  const { lang, headword } = useLocalSearchParams<{ lang: string; headword: string }>();
  return lang === "en" || lang === "fa" ? (
    <EntryScreen word={{ lang, headword }} />
  ) : (
    <BadLinkScreen />
  );
}
