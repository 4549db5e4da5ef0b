export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** The project uses no Expo service, so the CLI runs offline unless the caller overrides it. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };
