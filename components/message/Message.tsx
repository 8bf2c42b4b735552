import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "../../constants/icons";
import { createStyleHook } from "../../hooks/useColors";
import { PillButton } from "../button/PillButton";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

const BADGE_SIZE = 72;

export type MessageProps = {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
};

/** An empty, no-match or error state. */
export function Message({ icon, title, hint, action }: MessageProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={styles.badge}>
        <Icon name={icon} size={34} />
      </View>
      <AppText variant="sense" style={styles.centered}>
        {title}
      </AppText>
      {hint && (
        <AppText variant="detail" color="textMuted" style={styles.centered}>
          {hint}
        </AppText>
      )}
      {action && (
        <PillButton onPress={action.onPress} style={styles.action}>
          <AppText color="accent">{action.label}</AppText>
        </PillButton>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  message: {
    alignItems: "center",
    gap: 4,
    paddingTop: 44,
    paddingBottom: 20,
    paddingHorizontal: 20,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: 12,
    borderRadius: BADGE_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentSurface,
  },
  centered: { maxWidth: "100%", textAlign: "center" },
  action: { marginTop: 16, paddingHorizontal: 24 },
}));
