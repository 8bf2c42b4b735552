import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { LABEL_INSET } from "../../constants/spacing";
import { AppText } from "./AppText";

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingTop: 20,
    paddingBottom: 8,
    paddingHorizontal: LABEL_INSET,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
});
