import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { use } from "react";
import { ThemeContext, useColors } from "@/theme/ThemeContext";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

// A contained modal stays below the toasts and bottom sheets, which render at the root.
const FORM_SHEET_OPTIONS = {
	presentation: "containedTransparentModal",
	animation: "fade",
	animationDuration: 200,
	contentStyle: { backgroundColor: "transparent" },
} as const;

/** `getComponent` defers each screen, and the libraries that it imports, until its first use. */
export function RootNavigator() {
	const { background } = useColors();
	const baseTheme = use(ThemeContext) === "dark" ? DarkTheme : DefaultTheme;
	return (
		<NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				<Stack.Screen name="Tabs" component={TabNavigator} />
				<Stack.Screen
					name="Scanner"
					getComponent={() => require("@/features/scanner/ScannerScreen").ScannerScreen}
					// A full-screen back swipe would compete with the zoom slider.
					options={{ fullScreenGestureEnabled: false }}
				/>
				<Stack.Screen
					name="SessionDetail"
					getComponent={() =>
						require("@/features/session-detail/SessionDetailScreen").SessionDetailScreen
					}
				/>
				<Stack.Screen
					name="ExpectedList"
					getComponent={() =>
						require("@/features/expected-list/ExpectedListScreen").ExpectedListScreen
					}
				/>
				<Stack.Screen
					name="Combine"
					getComponent={() => require("@/features/combine/CombineScreen").CombineScreen}
				/>
				<Stack.Screen
					name="Export"
					getComponent={() => require("@/features/export/ExportScreen").ExportScreen}
				/>
				<Stack.Screen
					name="TemplateEditor"
					getComponent={() =>
						require("@/features/template-editor/TemplateEditorScreen").TemplateEditorScreen
					}
				/>
				<Stack.Screen
					name="Backup"
					getComponent={() => require("@/features/backup/BackupScreen").BackupScreen}
				/>
				<Stack.Group screenOptions={FORM_SHEET_OPTIONS}>
					<Stack.Screen
						name="ManualEntry"
						getComponent={() =>
							require("@/features/manual-entry/ManualEntryScreen").ManualEntryScreen
						}
					/>
					<Stack.Screen
						name="RowEditor"
						getComponent={() => require("@/features/row-editor/RowEditorScreen").RowEditorScreen}
					/>
					<Stack.Screen
						name="QuantityEntry"
						getComponent={() =>
							require("@/features/quantity-entry/QuantityEntryScreen").QuantityEntryScreen
						}
					/>
				</Stack.Group>
			</Stack.Navigator>
		</NavigationContainer>
	);
}
