import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { STRINGS } from "../../constants/strings";
import { useServices } from "../../contexts/ServicesContext";
import { createStyleHook, useColors } from "../../hooks/useColors";
import { Message } from "../message/Message";
import { AppText } from "../text/AppText";

const TEXT = STRINGS.startup;

type Props = { status: "loading" | "damaged" | "storageFull"; onRetry(): void };

/** Takes the place of the whole app while there is no dictionary to search. */
export function StartupScreen({ status, onRetry }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const megabytes = Math.ceil(useServices().dictionaryStorage.manifest.byteCount / 1e6);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      {status === "loading" && (
        <View style={styles.loading}>
          <ActivityIndicator aria-label={TEXT.loading} size="large" color={colors.accent} />
          <AppText color="textMuted">{TEXT.loading}</AppText>
        </View>
      )}
      {status === "damaged" && (
        <Message icon="error" title={TEXT.damaged} hint={TEXT.damagedHint} />
      )}
      {status === "storageFull" && (
        <Message
          icon="storage"
          title={TEXT.storageFull}
          hint={TEXT.storageFullHint(megabytes)}
          action={{ label: TEXT.retry, onPress: onRetry }}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 16, paddingBottom: 64 },
  loading: { alignItems: "center", gap: 16 },
}));
