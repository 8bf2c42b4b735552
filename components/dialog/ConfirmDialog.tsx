import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { STRINGS } from "../../constants/strings";
import { useModals } from "../../contexts/ModalContext";
import { createStyleHook } from "../../hooks/useColors";
import { useObservable } from "../../hooks/useObservable";
import { PillButton } from "../button/PillButton";
import { AppText } from "../text/AppText";

export function ConfirmDialog(): ReactNode {
  const styles = useStyles();
  const { dialog } = useObservable(useModals());
  const isMotionReduced = useReducedMotion();
  if (!dialog) {
    return null;
  }
  const cancel = (): void => dialog.close(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      animationType={isMotionReduced ? "none" : "fade"}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={cancel}
    >
      <View style={styles.scrim} onAccessibilityEscape={cancel}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={cancel}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="field" fontStyle="bold">
            {dialog.title}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {dialog.message}
          </AppText>
          <View style={styles.buttons}>
            <PillButton onPress={cancel} style={styles.button}>
              <AppText color="accent">{STRINGS.cancel}</AppText>
            </PillButton>
            <PillButton
              onPress={() => dialog.close(true)}
              style={[styles.button, styles.destructive]}
            >
              <AppText color="surface" fontStyle="bold">
                {dialog.confirmLabel}
              </AppText>
            </PillButton>
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 24,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 360,
    borderRadius: 22,
    backgroundColor: colors.surface,
  },
  content: { gap: 8, padding: 22 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginTop: 14 },
  button: { flexGrow: 1, minWidth: "45%" },
  destructive: { backgroundColor: colors.destructive },
}));
