// Each library's own mock of its native module.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

// The bottom sheet passes dependency arrays to Reanimated, which warns about each one.
const logWarning = console.warn;
console.warn = (message, ...details) => {
	if (!String(message).includes("Dependencies should only be used on the web"))
		logWarning(message, ...details);
};
