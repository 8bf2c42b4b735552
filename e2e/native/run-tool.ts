import { execFileSync } from "node:child_process";
import { PROJECT_DIRECTORY } from "../../scripts/paths";

/** Runs a package's command for the production variant, and returns its output. */
export function runNodeTool(
  modulePath: string,
  options: string[],
  workingDirectory = PROJECT_DIRECTORY
): string {
  return execFileSync(process.execPath, [require.resolve(modulePath), ...options], {
    cwd: workingDirectory,
    encoding: "utf8",
    maxBuffer: 64 * 2 ** 20,
    env: {
      ...process.env,
      APP_VARIANT: "production",
      APPLE_TEAM_ID: "TEAMID0000",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      CI: "1",
    },
  });
}
