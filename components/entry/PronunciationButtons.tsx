import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ACCENT_LABELS, STRINGS } from "../../constants/strings";
import { useSetting } from "../../contexts/UserDataContext";
import type { Accent, Entry } from "../../core/dictionary/types";
import type { PlaybackStatus } from "../../core/pronunciation/player";
import { useColors } from "../../hooks/useColors";
import { usePronunciation } from "../../hooks/usePronunciation";
import { PillButton } from "../button/PillButton";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

const ICON_SIZE = 20;
const STATUS_ICONS = { idle: "speaker", playing: "playing", unavailable: "speakerOff" } as const;

type ButtonProps = { accent: Accent; ipa: string | null; status: PlaybackStatus; onPress(): void };

function PronunciationButton({ accent, ipa, status, onPress }: ButtonProps): ReactNode {
  const colors = useColors();
  const isUnavailable = status === "unavailable";
  return (
    <PillButton
      aria-label={
        STRINGS.entry.play(accent) + (isUnavailable ? `. ${STRINGS.entry.audioUnavailable}` : "")
      }
      aria-busy={status === "loading" || status === "playing"}
      onPress={onPress}
      style={styles.button}
    >
      <View aria-hidden testID={`playback-${accent}-${status}`} style={styles.icon}>
        {status === "loading" ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name={STATUS_ICONS[status]} size={ICON_SIZE} />
        )}
      </View>
      <AppText variant="label" fontStyle="bold" color="accent">
        {ACCENT_LABELS[accent]}
      </AppText>
      <AppText lang={isUnavailable ? "en" : "phonetic"} style={styles.ipa}>
        {isUnavailable ? STRINGS.entry.audioUnavailable : `/${ipa}/`}
      </AppText>
    </PillButton>
  );
}

/** The default accent comes first. */
export function PronunciationButtons({ entry }: { entry: Entry }): ReactNode {
  const { getStatus, play } = usePronunciation(entry);
  const accents: Accent[] = useSetting("accent") === "us" ? ["us", "uk"] : ["uk", "us"];
  return (
    <View style={styles.buttons}>
      {accents.map((accent) => (
        <PronunciationButton
          key={accent}
          accent={accent}
          ipa={accent === "us" ? entry.ipaUs : entry.ipaUk}
          status={getStatus(accent)}
          onPress={() => play(accent)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginTop: 4 },
  button: { gap: 7, paddingLeft: 12 },
  icon: { width: ICON_SIZE, height: ICON_SIZE, justifyContent: "center" },
  ipa: { flexShrink: 1 },
});
