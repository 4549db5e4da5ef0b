import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices, useSessions, useSettings, useStores } from "@/components/AppContext";
import { SESSION_FULL_MESSAGE } from "@/components/messages";
import { Button } from "@/components/ui/Button";
import { useShowToast } from "@/components/ui/Toast";
import { MAX_ROW_COUNT } from "@/domain/limits";
import { formatInteger } from "@/domain/text";
import type { ScreenProps } from "@/navigation/routes";
import { CAMERA_COLORS } from "@/theme/colors";
import { ScannerPanel } from "./components/ScannerPanel";
import { ScanningView } from "./components/ScanningView";
import { useCameraPermission } from "./hooks/useCameraPermission";
import { useScanController } from "./hooks/useScanController";
import { useSessionExit } from "./hooks/useSessionExit";

const PERMISSION_MESSAGE =
	"Tallymark needs the camera to read labels. Pictures are never saved and never leave this phone.";

export function ScannerScreen(props: ScreenProps<"Scanner">) {
	const { sessionId } = props.route.params;
	const { scanner } = useServices();
	const { sessions } = useStores();
	const showToast = useShowToast();
	const isFocused = useIsFocused();
	const { controller, markerBounds } = useScanController(sessionId);
	const { permission, requestPermission } = useCameraPermission();
	const { finishScan, startNewSession } = useSessionExit(props);
	const [mode, setMode] = useState(useSettings((settings) => settings.defaultMode));
	const [hasCameraError, setHasCameraError] = useState(false);
	const isFull = useSessions(() => sessions.getSummary(sessionId).rowCount >= MAX_ROW_COUNT);
	const hasRows = useSessions(() => sessions.getSummary(sessionId).rowCount > 0);

	const doneButton = hasRows && (
		<Button label="Done" variant="camera" size="pill" onPress={finishScan} />
	);
	const manualEntryButton = (
		<Button
			label="Enter code by hand"
			variant="camera"
			onPress={() => props.navigation.navigate("ManualEntry", { sessionId })}
		/>
	);

	function openSettings() {
		scanner
			.openSystemSettings()
			.catch(() =>
				showToast("Open your phone’s settings and allow the camera for Tallymark.", "warning"),
			);
	}

	function renderContent() {
		if (isFull) {
			return (
				<ScannerPanel
					icon="boxes"
					title={SESSION_FULL_MESSAGE}
					message={`A session holds ${formatInteger(MAX_ROW_COUNT)} rows. This one is kept as it is.`}
				>
					<Button label="Start a new session" onPress={startNewSession} />
					<Button label="Done" variant="camera" onPress={finishScan} />
				</ScannerPanel>
			);
		}
		if (permission === null) return null;
		if (permission === "requestable") {
			return (
				<ScannerPanel
					icon="camera"
					title="Scan with the camera"
					message={PERMISSION_MESSAGE}
					headerAction={doneButton}
				>
					<Button label="Continue" onPress={requestPermission} />
					{manualEntryButton}
				</ScannerPanel>
			);
		}
		if (permission === "denied") {
			return (
				<ScannerPanel
					icon="cameraOff"
					title="Camera access is off"
					message={PERMISSION_MESSAGE}
					headerAction={doneButton}
				>
					<Button label="Open settings" onPress={openSettings} />
					{manualEntryButton}
				</ScannerPanel>
			);
		}
		if (hasCameraError) {
			return (
				<ScannerPanel
					icon="cameraOff"
					title="The camera isn’t available"
					message="Another app may be using it. Close that app and try again, or type the code."
					headerAction={doneButton}
				>
					<Button label="Try again" onPress={() => setHasCameraError(false)} />
					{manualEntryButton}
				</ScannerPanel>
			);
		}
		return (
			<ScanningView
				sessionId={sessionId}
				controller={controller}
				markerBounds={markerBounds}
				mode={mode}
				onModeChange={setMode}
				onCameraError={() => setHasCameraError(true)}
				onDone={finishScan}
				onStartNewSession={startNewSession}
			/>
		);
	}

	return (
		<View style={styles.screen}>
			{isFocused && <StatusBar style="light" />}
			{renderContent()}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: CAMERA_COLORS.background },
});
