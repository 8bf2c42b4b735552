import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER, LABEL_INSET, ROW_HEIGHT } from "../../constants/spacing";
import { STRINGS } from "../../constants/strings";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

export function TitleHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.header, styles.titleHeader]}>
      <AppText role="heading" variant="title" fontStyle="bold" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** `children` are the buttons on the right. */
export function BackHeader({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={[styles.header, styles.backHeader]}>
      <Touchable aria-label={STRINGS.back} onPress={() => router.back()} style={styles.backButton}>
        <Icon name="back" />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: ROW_HEIGHT },
  titleHeader: {
    columnGap: 10,
    paddingVertical: 6,
    paddingHorizontal: GUTTER + LABEL_INSET,
    flexWrap: "wrap",
    alignContent: "center",
  },
  backHeader: { columnGap: 4, paddingLeft: 6, paddingRight: 10 },
  title: { flexShrink: 1 },
  backButton: { marginRight: "auto" },
});
