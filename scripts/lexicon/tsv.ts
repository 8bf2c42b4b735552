import fs from "node:fs";
import path from "node:path";
import { RowError } from "./columns";

/** `location` is "file:line", relative to the parent of the data directory. */
export type Located<Row> = Row & { location: string };

export type TsvLine = { columns: string[]; location: string };

/** Lists `source` itself when it names a TSV file, or else the TSV files in that directory. */
export function listTsvFiles(dataDirectory: string, source: string): string[] {
  const sourcePath = path.join(dataDirectory, source);
  if (!fs.existsSync(sourcePath)) {
    return [];
  }
  if (source.endsWith(".tsv")) {
    return [sourcePath];
  }
  return fs
    .readdirSync(sourcePath)
    .filter((name) => name.endsWith(".tsv"))
    .sort()
    .map((name) => path.join(sourcePath, name));
}

/** Trimming each column also removes a BOM and the carriage return of a CRLF file. */
function splitTsvLine(line: string): string[] {
  return line
    .trimEnd()
    .split("\t")
    .map((column) => column.trim());
}

export function readTsvLines(dataDirectory: string, source: string): TsvLine[] {
  return listTsvFiles(dataDirectory, source).flatMap((filePath) => {
    const fileName = path.relative(path.dirname(dataDirectory), filePath);
    return fs
      .readFileSync(filePath, "utf8")
      .normalize("NFC")
      .split("\n")
      .map((line, index) => ({ columns: splitTsvLine(line), location: `${fileName}:${index + 1}` }))
      .filter(({ columns }) => columns.some((column) => column !== ""));
  });
}

/** Returns the valid rows, and appends a message to `errors` for each other line. */
export function parseTsvLines<Row extends object>(
  lines: TsvLine[],
  parseRow: (columns: string[]) => Row,
  errors: string[]
): Located<Row>[] {
  return lines.flatMap(({ columns, location }) => {
    try {
      return [Object.assign(parseRow(columns), { location })];
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      errors.push(`${location}: ${error.message}`);
      return [];
    }
  });
}
