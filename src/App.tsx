import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppContext, useServices, useSettings } from "@/components/AppContext";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { SheetProvider } from "@/components/ui/SheetProvider";
import { ToastProvider } from "@/components/ui/Toast";
import { useStorageAlerts } from "@/components/useStorageAlerts";
import { ErrorScreen } from "@/features/error/ErrorScreen";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { Services } from "@/services/Services";
import { createStores } from "@/stores/createStores";
import { ThemeContext } from "@/theme/ThemeContext";
import { FONT_ASSETS } from "@/theme/typography";

function renderErrorScreen(error: unknown, retry: () => void) {
	return <ErrorScreen error={error} onRetry={retry} />;
}

function useSystemColorScheme() {
	return useColorScheme() === "dark" ? "dark" : "light";
}

function Screens() {
	useStorageAlerts();
	// This boundary is below the stores, so a retry keeps the changes that are not saved yet.
	return (
		<ErrorBoundary renderFallback={renderErrorScreen}>
			<SheetProvider>
				<RootNavigator />
			</SheetProvider>
		</ErrorBoundary>
	);
}

function ThemedScreens() {
	const { setNativeTheme } = useServices();
	const theme = useSettings((settings) => settings.theme);
	const systemScheme = useSystemColorScheme();
	const scheme = theme === "system" ? systemScheme : theme;
	useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);
	return (
		<ThemeContext value={scheme}>
			<StatusBar style={scheme === "dark" ? "light" : "dark"} />
			<ToastProvider>
				<Screens />
			</ToastProvider>
		</ThemeContext>
	);
}

function StoreProvider({ services }: { services: Services }) {
	const [context] = useState(() => ({ services, stores: createStores(services) }));
	return (
		<AppContext value={context}>
			<ThemedScreens />
		</AppContext>
	);
}

export function App({ services }: { services: Services }) {
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const systemScheme = useSystemColorScheme();
	// If a font fails to load, the app continues with the system font.
	const isReady = areFontsLoaded || fontError !== null;
	useEffect(() => services.share.deleteCachedFiles(), [services]);
	useEffect(() => {
		if (isReady) hideSplashScreen();
	}, [isReady]);
	if (!isReady) return null;
	return (
		<GestureHandlerRootView style={styles.root}>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<KeyboardProvider>
					<ThemeContext value={systemScheme}>
						<ErrorBoundary renderFallback={renderErrorScreen}>
							<StoreProvider services={services} />
						</ErrorBoundary>
					</ThemeContext>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
