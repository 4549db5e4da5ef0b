// Each library's own mock of its native module.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

// The bottom sheet passes dependency arrays to Reanimated, and finds no native view under Jest.
const IGNORED_WARNING_PATTERN =
	/Dependencies should only be used on the web|scrollable node handle/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
	if (!IGNORED_WARNING_PATTERN.test(message)) logWarning(message, ...details);
};
