import { spawn } from "node:child_process";

// The preview needs no network, and Expo's version check and telemetry would wait for one.
const server = spawn(
  process.execPath,
  [require.resolve("expo/bin/cli"), "start", "--web", "--localhost", ...process.argv.slice(2)],
  {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none" },
    stdio: "inherit",
  }
);
server.on("exit", (exitCode) => (process.exitCode = exitCode ?? 1));
process.on("SIGTERM", () => server.kill());
