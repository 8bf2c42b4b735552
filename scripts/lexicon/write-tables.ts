import fs from "node:fs";
import path from "node:path";
import { normalizeKey } from "../../core/dictionary/normalization";
import { compareStrings, groupBy } from "../../core/collections";
import { writeFileAtomically } from "../write-file";
import { listTsvFiles } from "./tsv";

const MAXIMUM_FILE_BYTE_COUNT = 900_000;

/** ASCII file names for the Persian alphabet, in its order. */
const PERSIAN_FILE_NAMES = new Map(
  "ا:alef ب:be پ:pe ت:te ث:se ج:jim چ:che ح:he-jimi خ:khe د:dal ذ:zal ر:re ز:ze ژ:zhe س:sin ش:shin ص:sad ض:zad ط:ta ظ:za ع:eyn غ:gheyn ف:fe ق:ghaf ک:kaf گ:gaf ل:lam م:mim ن:nun و:vav ه:he ی:ye"
    .split(" ")
    .map((pair, index) => [pair[0], `${String(index + 1).padStart(2, "0")}-${pair.slice(2)}`])
);

function getFileName(key: string): string {
  return PERSIAN_FILE_NAMES.get(key[0]) ?? (/^[a-z]/.test(key) ? key[0] : "0-9");
}

/**
 * Replaces the files of the `source` directory with `rows`, sorted by headword, one file a letter.
 * The sort is stable, because line order within a headword is sense order.
 */
export function writeAlphabeticalFiles(
  dataDirectory: string,
  source: string,
  rows: string[][]
): void {
  const lines = rows
    .map((columns) => ({
      key: normalizeKey(columns[0]),
      headword: columns[0],
      text: `${columns.join("\t")}\n`,
    }))
    .sort(
      (left, right) =>
        compareStrings(left.key, right.key) || compareStrings(left.headword, right.headword)
    );

  const obsoletePaths = new Set(listTsvFiles(dataDirectory, source));
  for (const [name, letterLines] of groupBy(lines, ({ key }) => getFileName(key))) {
    const isOversized =
      Buffer.byteLength(letterLines.map(({ text }) => text).join("")) > MAXIMUM_FILE_BYTE_COUNT;
    const getPartName = (key: string): string =>
      key.slice(1) < "m" ? `${name}a-${name}l` : `${name}m-${name}z`;
    for (const [fileName, fileLines] of groupBy(letterLines, ({ key }) =>
      isOversized ? getPartName(key) : name
    )) {
      const filePath = path.join(dataDirectory, source, `${fileName}.tsv`);
      writeFileAtomically(filePath, fileLines.map(({ text }) => text).join(""));
      obsoletePaths.delete(filePath);
    }
  }
  obsoletePaths.forEach((filePath) => fs.rmSync(filePath));
}
