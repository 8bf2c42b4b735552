import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Credit } from "../../constants/credits";
import { STRINGS } from "../../constants/strings";
import { useServices } from "../../contexts/ServicesContext";
import { useShowToast } from "../../contexts/ToastContext";
import { PressableRow } from "../card/PressableRow";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

export function CreditRow({ credit: { name, detail, url } }: { credit: Credit }): ReactNode {
  const { openWebPage } = useServices();
  const showToast = useShowToast();
  return (
    <PressableRow
      role="link"
      onPress={() => openWebPage(url).catch(() => showToast({ message: STRINGS.about.linkFailed }))}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText>{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
      <Icon name="externalLink" size={16} color="textMuted" />
    </PressableRow>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 }, text: { flex: 1 } });
