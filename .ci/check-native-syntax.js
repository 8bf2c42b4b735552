// Parses the Swift and Kotlin sources. This finds syntax errors, but checks no types.
// The parsers are large, so .ci/run installs them outside the project and sets NODE_PATH.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const { parse, registerDynamicLanguage } = require("@ast-grep/napi");

registerDynamicLanguage({
  swift: require("@ast-grep/lang-swift"),
  kotlin: require("@ast-grep/lang-kotlin"),
});

const filePaths = execFileSync("git", ["ls-files", "*.swift", "*.kt"], { encoding: "utf8" })
  .trim()
  .split("\n");
const errors = filePaths.flatMap((filePath) =>
  parse(filePath.endsWith(".kt") ? "kotlin" : "swift", fs.readFileSync(filePath, "utf8"))
    .root()
    .findAll({ rule: { kind: "ERROR" } })
    .map(
      (node) =>
        `${filePath}:${node.range().start.line + 1}: syntax error at "${node.text().slice(0, 40)}"`
    )
);

console.log(
  [...errors, `${filePaths.length} native files, ${errors.length} syntax errors`].join("\n")
);
process.exitCode = errors.length === 0 ? 0 : 1;
