const TRANSFORMED_PACKAGES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@shopify",
	"@gorhom",
	"@exodus",
	"lucide-react-native",
];

const sharedConfig = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
	transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
	testPathIgnorePatterns: ["/node_modules/", "<rootDir>/e2e/"],
};

module.exports = {
	// The first test of a cold run also transforms the screens that it opens.
	testTimeout: 120_000,
	maxWorkers: "100%",
	projects: [
		{
			...sharedConfig,
			displayName: "node",
			testEnvironment: "node",
			testMatch: ["**/*.test.ts"],
		},
		{
			...sharedConfig,
			displayName: "react-native",
			preset: "jest-expo/ios",
			transform: { "\\.mjs$": "babel-jest" },
			moduleNameMapper: {
				...sharedConfig.moduleNameMapper,
				"^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
			},
			resolver: "react-native-reanimated/jest/resolver",
			testMatch: ["**/*.test.tsx"],
			setupFiles: [
				"react-native-gesture-handler/jestSetup",
				"@shopify/flash-list/jestSetup",
				"<rootDir>/dev/testing/jestSetup.ts",
			],
			fakeTimers: { enableGlobally: true },
		},
	],
};
