import { spawn } from "node:child_process";
import { copyFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./expoCli";

const PUBLIC_DIRECTORY = "dev/public";

const { values } = parseArgs({ options: { port: { type: "string", default: "8081" } } });

// The webcam scene decodes with this file, which would otherwise load from a CDN.
copyFileSync(
	require.resolve("zxing-wasm/reader/zxing_reader.wasm"),
	`${PUBLIC_DIRECTORY}/zxing_reader.wasm`,
);

console.log(`\nBrowser preview: http://localhost:${values.port}/preview.html\n`);

const server = spawn(
	process.execPath,
	[EXPO_CLI_PATH, "start", "--dev-client", "--port", values.port],
	{
		stdio: "inherit",
		env: {
			...EXPO_ENVIRONMENT,
			APP_VARIANT: "development",
			EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
		},
	},
);
server.on("exit", (exitCode) => process.exit(exitCode ?? 0));
process.on("SIGTERM", () => server.kill());
