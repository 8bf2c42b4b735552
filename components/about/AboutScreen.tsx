import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import appIcon from "../../assets/images/about-icon.png";
import {
  DATA_CREDITS,
  FONT_CREDITS,
  RECORDING_LICENSE_URLS,
  type Credit,
} from "../../constants/credits";
import { GUTTER } from "../../constants/spacing";
import { STRINGS } from "../../constants/strings";
import { useServices } from "../../contexts/ServicesContext";
import type { RecordingCredit } from "../../core/dictionary/manifest";
import packageJson from "../../package.json";
import { Card } from "../card/Card";
import { Screen } from "../screen/Screen";
import { BackHeader } from "../screen/ScreenHeader";
import { ScreenScroll } from "../screen/ScreenScroll";
import { AppText } from "../text/AppText";
import { SectionLabel } from "../text/SectionLabel";
import { CreditRow } from "./CreditRow";

const TEXT = STRINGS.about;

type SectionProps = { label: string; paragraphs?: string[]; credits?: Credit[] };

function Section({ label, paragraphs = [], credits = [] }: SectionProps): ReactNode {
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Card>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} variant="detail" style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
        {credits.map((credit) => (
          <CreditRow key={credit.name + credit.detail} credit={credit} />
        ))}
      </Card>
    </>
  );
}

function describeRecordings({ author, license, clipCount }: RecordingCredit): Credit {
  return {
    name: author,
    detail: `${TEXT.clipCount(clipCount)} · ${license}`,
    url: RECORDING_LICENSE_URLS[license],
  };
}

function formatCount(count: number): string {
  return count.toLocaleString("en-US");
}

export function AboutScreen(): ReactNode {
  const { audioSource, createExampleSource, dictionaryStorage } = useServices();
  const { englishEntryCount, persianEntryCount, exampleCount, recordingCredits } =
    dictionaryStorage.manifest;
  const hasOnlineProvider = audioSource !== null || createExampleSource !== null;
  return (
    <Screen>
      <BackHeader />
      <ScreenScroll>
        <View style={styles.identity}>
          <Image source={appIcon} aria-hidden style={styles.icon} />
          <AppText role="heading" variant="title" fontStyle="bold">
            {STRINGS.appName}
          </AppText>
          <AppText variant="note" color="textMuted">
            {TEXT.version(packageJson.version)}
          </AppText>
        </View>
        <Section
          label={TEXT.privacy}
          paragraphs={[TEXT.privacyText, ...(hasOnlineProvider ? [TEXT.onlinePrivacyText] : [])]}
        />
        <Section
          label={TEXT.dictionary}
          paragraphs={[
            TEXT.size(
              formatCount(englishEntryCount),
              formatCount(persianEntryCount),
              formatCount(exampleCount)
            ),
            TEXT.authorship,
          ]}
        />
        <Section label={TEXT.dataCredits} credits={DATA_CREDITS} />
        <Section label={TEXT.fontCredits} credits={FONT_CREDITS} />
        {recordingCredits.length > 0 && (
          <Section
            label={TEXT.recordings}
            paragraphs={[TEXT.recordingsText]}
            credits={recordingCredits.map(describeRecordings)}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center" },
  icon: { width: 84, height: 84, marginBottom: 10, borderRadius: 19 },
  paragraph: { paddingHorizontal: GUTTER, paddingVertical: 14 },
});
