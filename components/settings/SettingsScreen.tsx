import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ACCENT_LABELS, STRINGS } from "../../constants/strings";
import { useServices } from "../../contexts/ServicesContext";
import { useUserData } from "../../contexts/UserDataContext";
import { changeSetting } from "../../core/user-data/settings";
import { FONT_SIZES, HISTORY_LIMITS } from "../../core/user-data/types";
import { useCommit } from "../../hooks/useCommit";
import { useHistoryActions } from "../../hooks/useHistoryActions";
import { useHasAccelerometer } from "../../hooks/useShake";
import { Card } from "../card/Card";
import { PressableRow } from "../card/PressableRow";
import { Icon } from "../icon/Icon";
import { Screen } from "../screen/Screen";
import { TitleHeader } from "../screen/ScreenHeader";
import { ScreenScroll } from "../screen/ScreenScroll";
import { AppText } from "../text/AppText";
import { SectionLabel } from "../text/SectionLabel";
import { ChoiceRow, SwitchRow } from "./SettingRow";

const TEXT = STRINGS.settings;

export function SettingsScreen(): ReactNode {
  const settings = useUserData((data) => data.settings);
  const hasHistory = useUserData((data) => data.history.length > 0);
  const hasAudioProvider = useServices().audioSource !== null;
  const lacksAccelerometer = useHasAccelerometer() === false;
  const commit = useCommit();
  const { confirmClear, changeLimit } = useHistoryActions();

  return (
    <Screen>
      <TitleHeader title={TEXT.title} />
      <ScreenScroll>
        <SectionLabel>{TEXT.pronunciation}</SectionLabel>
        <Card>
          <ChoiceRow
            label={TEXT.accent}
            options={["us", "uk"] as const}
            formatOption={(accent) => ACCENT_LABELS[accent]}
            value={settings.accent}
            onChange={(accent) => commit(changeSetting("accent", accent))}
          />
          <SwitchRow
            label={TEXT.autoplay}
            hint={TEXT.silentMode}
            value={settings.autoplay}
            onChange={(isOn) => commit(changeSetting("autoplay", isOn))}
          />
          <SwitchRow
            label={TEXT.onlineAudio}
            hint={hasAudioProvider ? TEXT.onlineAudioHint : TEXT.onlineAudioUnavailable}
            isDisabled={!hasAudioProvider}
            value={settings.onlineAudio}
            onChange={(isOn) => commit(changeSetting("onlineAudio", isOn))}
          />
        </Card>

        <SectionLabel>{TEXT.reading}</SectionLabel>
        <Card>
          <ChoiceRow
            label={TEXT.fontSize}
            options={FONT_SIZES}
            value={settings.fontSize}
            onChange={(size) => commit(changeSetting("fontSize", size))}
          />
          <SwitchRow
            label={TEXT.shake}
            hint={lacksAccelerometer ? TEXT.shakeUnavailable : undefined}
            isDisabled={lacksAccelerometer}
            value={settings.shakeEnabled}
            onChange={(isOn) => commit(changeSetting("shakeEnabled", isOn))}
          />
        </Card>

        <SectionLabel>{TEXT.history}</SectionLabel>
        <Card>
          <ChoiceRow
            label={TEXT.historyLimit}
            options={HISTORY_LIMITS}
            value={settings.historyLimit}
            onChange={changeLimit}
          />
          <PressableRow disabled={!hasHistory} onPress={confirmClear}>
            <AppText color={hasHistory ? "destructive" : "textMuted"}>{TEXT.clearHistory}</AppText>
          </PressableRow>
        </Card>

        <View style={styles.about}>
          <Card>
            <PressableRow onPress={() => router.push("/about")}>
              <AppText style={styles.aboutLabel}>{TEXT.about}</AppText>
              <Icon name="chevron" size={18} color="textMuted" />
            </PressableRow>
          </Card>
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { marginTop: 20 }, aboutLabel: { flex: 1 } });
