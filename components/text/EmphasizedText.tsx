import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { FONT_FAMILIES } from "../../constants/typography";
import type { TextRange } from "../../core/dictionary/types";
import { AppText, type AppTextProps } from "./AppText";

type Props = Omit<AppTextProps, "children" | "lang"> & { text: string; ranges: TextRange[] };

/** English only: splitting a Persian word into nested text would break its letter joining. */
export function EmphasizedText({ text, ranges, ...textProps }: Props): ReactNode {
  return (
    <AppText {...textProps}>
      {ranges.flatMap(([start, end], index) => [
        text.slice(ranges[index - 1]?.[1] ?? 0, start),
        <Text key={start} style={styles.emphasis}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </AppText>
  );
}

const styles = StyleSheet.create({ emphasis: { fontFamily: FONT_FAMILIES.en.bold } });
