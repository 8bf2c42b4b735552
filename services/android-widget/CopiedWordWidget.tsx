import type { JSX } from "react";
import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";
import type { Colors } from "../../constants/colors";
import { CARD_RADIUS, GUTTER, TOUCH_TARGET } from "../../constants/spacing";
import { STRINGS } from "../../constants/strings";
import { FONT_FAMILIES } from "../../constants/typography";
import type { WidgetSnapshot } from "../../core/clipboard/snapshot";
import { formatSenseNumber } from "../../core/dictionary/senses";
import type { Language } from "../../core/dictionary/types";
import { getGlossLanguage } from "../../core/dictionary/word";
import { createFixedUrl } from "../../core/links";

// The library turns this tree into native views without React, so these functions use no hooks.

const REFRESH_PATH = "M19 12a7 7 0 1 1-2.2-5.1L19 9M19 4.5V9h-4.5";
const CLIPBOARD_PATH =
  "M10 20H5V5h14v5M9 3.5h6V7H9zM18.3 18.3L21 21M19 16a3 3 0 1 1-6 0 3 3 0 0 1 6 0z";

function createIconSvg(path: string, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${path}" fill="none" stroke="${color}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

function createLinkProps(uri: string): {
  clickAction: "OPEN_URI";
  clickActionData: { uri: string };
} {
  return { clickAction: "OPEN_URI", clickActionData: { uri } };
}

type SenseProps = { gloss: string; number: number; lang: Language; colors: Colors };

function SenseLine({ gloss, number, lang, colors }: SenseProps): JSX.Element {
  const fontFamily = FONT_FAMILIES[lang].regular;
  const textAlign = lang === "fa" ? "right" : "left";
  const cells = [
    <TextWidget
      key="number"
      text={formatSenseNumber(number, lang)}
      style={{ width: 22, textAlign, fontFamily, fontSize: 13, color: colors.accent }}
    />,
    <FlexWidget key="gloss" style={{ flex: 1 }}>
      <TextWidget
        text={gloss}
        maxLines={1}
        truncate="END"
        style={{ width: "match_parent", textAlign, fontFamily, fontSize: 17, color: colors.text }}
      />
    </FlexWidget>,
  ];
  return (
    <FlexWidget style={{ width: "match_parent", flexDirection: "row", alignItems: "center" }}>
      {lang === "fa" ? cells.reverse() : cells}
    </FlexWidget>
  );
}

function Heading({
  snapshot: { headword, lang, pos },
  colors,
}: {
  snapshot: WidgetSnapshot;
  colors: Colors;
}): JSX.Element {
  return (
    <FlexWidget style={{ width: "match_parent", flexDirection: "row", alignItems: "center" }}>
      <FlexWidget style={{ flex: 1, flexDirection: "row", alignItems: "center" }}>
        <TextWidget
          text={headword}
          maxLines={1}
          truncate="END"
          style={{ fontFamily: FONT_FAMILIES[lang].bold, fontSize: 22, color: colors.text }}
        />
        <TextWidget
          text={pos}
          maxLines={1}
          style={{
            marginLeft: 8,
            fontFamily: FONT_FAMILIES.en.italic,
            fontSize: 13,
            color: colors.textMuted,
          }}
        />
      </FlexWidget>
      <FlexWidget
        {...createLinkProps(createFixedUrl("copiedWord"))}
        accessibilityLabel={STRINGS.widget.refresh}
        style={{
          width: TOUCH_TARGET,
          height: TOUCH_TARGET,
          borderRadius: TOUCH_TARGET / 2,
          alignItems: "center",
          justifyContent: "center",
          backgroundColor: colors.accentSurface,
        }}
      >
        <SvgWidget
          svg={createIconSvg(REFRESH_PATH, colors.accent)}
          style={{ width: 20, height: 20 }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function CopiedWordWidget({
  snapshot,
  colors,
}: {
  snapshot: WidgetSnapshot | null;
  colors: Colors;
}): JSX.Element {
  const cardStyle = {
    width: "match_parent",
    height: "match_parent",
    justifyContent: "center",
    paddingHorizontal: GUTTER,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  } as const;

  if (!snapshot) {
    return (
      <FlexWidget
        {...createLinkProps(createFixedUrl("copiedWord"))}
        accessibilityLabel={STRINGS.widget.prompt}
        style={{ ...cardStyle, alignItems: "center" }}
      >
        <SvgWidget
          svg={createIconSvg(CLIPBOARD_PATH, colors.accent)}
          style={{ width: 28, height: 28, marginBottom: 8 }}
        />
        <TextWidget
          text={STRINGS.widget.prompt}
          style={{
            textAlign: "center",
            fontFamily: FONT_FAMILIES.en.regular,
            fontSize: 16,
            color: colors.textMuted,
          }}
        />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget
      {...createLinkProps(snapshot.url)}
      accessibilityLabel={[snapshot.headword, snapshot.pos, ...snapshot.glosses].join(", ")}
      style={cardStyle}
    >
      <Heading snapshot={snapshot} colors={colors} />
      {snapshot.glosses.map((gloss, index) => (
        <SenseLine
          key={gloss}
          gloss={gloss}
          number={index + 1}
          lang={getGlossLanguage(snapshot.lang)}
          colors={colors}
        />
      ))}
    </FlexWidget>
  );
}
