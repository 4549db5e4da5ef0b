import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SessionsScreen } from "@/features/sessions/SessionsScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { TemplatesScreen } from "@/features/templates/TemplatesScreen";
import { CONTENT_COLUMN } from "@/theme/layout";
import { createThemedStyles, useColors, useStyles } from "@/theme/ThemeContext";
import { LIMITED_FONT_SCALE } from "@/theme/typography";
import type { TabParamList } from "./routes";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
	Sessions: "layers",
	Templates: "table",
	Settings: "sliders",
};

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	const colors = useColors();
	const styles = useStyles(themedStyles);
	return (
		<View style={[styles.bar, { paddingBottom: insets.bottom }]}>
			<View role="tablist" style={styles.tabs}>
				{state.routes.map(({ key, name }, index) => {
					const color = index === state.index ? "accentText" : "textSecondary";
					return (
						<Touchable
							key={key}
							role="tab"
							aria-selected={index === state.index}
							onPress={() => navigation.navigate(name)}
							style={styles.tab}
						>
							<Icon name={TAB_ICONS[name as keyof TabParamList]} size={23} color={colors[color]} />
							<Text variant="caption" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
								{name}
							</Text>
						</Touchable>
					);
				})}
			</View>
		</View>
	);
}

export function TabNavigator() {
	return (
		<Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			<Tab.Screen name="Sessions" component={SessionsScreen} />
			<Tab.Screen name="Templates" component={TemplatesScreen} />
			<Tab.Screen name="Settings" component={SettingsScreen} />
		</Tab.Navigator>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
	tabs: { ...CONTENT_COLUMN, flexDirection: "row" },
	tab: { flex: 1, alignItems: "center", gap: 3, paddingTop: 9, paddingBottom: 7 },
}));
