import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSettings, useStores } from "@/components/AppContext";
import { DUPLICATE_RULE_TITLE, DuplicateRuleList } from "@/components/DuplicateRuleList";
import { UnsavedBanner } from "@/components/UnsavedBanner";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { useAppStateListener } from "@/components/useAppStateListener";
import type { DuplicateRule, ScanMode } from "@/domain/settings";
import type { BoundsByLabelId, ScanController } from "@/stores/scanning/ScanController";
import { CONTENT_COLUMN } from "@/theme/layout";
import { useAddAll } from "../hooks/useAddAll";
import { AddAllButton } from "./AddAllButton";
import { CameraFeed } from "./CameraFeed";
import { CameraScrims } from "./CameraScrims";
import { CountBar } from "./CountBar";
import { LastScanCard } from "./LastScanCard";
import { MarkerOverlay } from "./MarkerOverlay";
import { ModeTabs } from "./ModeTabs";
import { DuplicateRulePill, ProgressPill, UndoPill } from "./StatusPills";
import { ZoomSlider } from "./ZoomSlider";

type ScanningViewProps = {
	sessionId: string;
	controller: ScanController;
	markerBounds: SharedValue<BoundsByLabelId>;
	mode: ScanMode;
	onModeChange: (mode: ScanMode) => void;
	onCameraError: () => void;
	onDone: () => void;
	onStartNewSession: () => void;
};

/** The camera with its markers and controls. */
export function ScanningView(props: ScanningViewProps) {
	const {
		sessionId,
		controller,
		markerBounds,
		mode,
		onModeChange,
		onCameraError,
		onDone,
		onStartNewSession,
	} = props;
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const { settings } = useStores();
	const duplicateRule = useSettings((state) => state.duplicateRule);
	const { addAll, addAllSheet } = useAddAll(controller, onStartNewSession);
	const [isTorchOn, setIsTorchOn] = useState(false);
	const [zoom, setZoom] = useState(0);
	const [isRuleSheetOpen, setIsRuleSheetOpen] = useState(false);
	const [isInBackground, setIsInBackground] = useState(false);
	useAppStateListener((status) => setIsInBackground(status === "background"));

	const isCameraRunning = useIsFocused() && !isInBackground;
	const isTracking = isCameraRunning && !isRuleSheetOpen && !addAllSheet;
	// Both platforms relight the torch on resume unless its prop is reset.
	if (!isCameraRunning && isTorchOn) setIsTorchOn(false);
	useEffect(() => {
		if (isTracking) return () => controller.pauseTracking();
	}, [controller, isTracking]);

	function selectRule(rule: DuplicateRule) {
		settings.updateSettings({ duplicateRule: rule });
		setIsRuleSheetOpen(false);
	}

	return (
		<>
			{isCameraRunning && (
				<CameraFeed
					controller={controller}
					isTracking={isTracking}
					isTorchOn={isTorchOn}
					zoom={zoom}
					onZoomChange={setZoom}
					onFrame={(frame, viewSize) => controller.processFrame(frame, viewSize, mode)}
					onError={onCameraError}
				/>
			)}
			<MarkerOverlay controller={controller} markerBounds={markerBounds} />
			<CameraScrims />
			<View
				style={[styles.controls, { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 14 }]}
			>
				<View style={styles.header}>
					<IconButton icon="arrowLeft" label="Back" variant="camera" onPress={navigation.goBack} />
					<ModeTabs mode={mode} onChange={onModeChange} />
					<IconButton
						icon="torch"
						label="Torch"
						variant={isTorchOn ? "highlight" : "camera"}
						isChecked={isTorchOn}
						onPress={() => setIsTorchOn(!isTorchOn)}
					/>
				</View>
				<View style={styles.pills}>
					<ZoomSlider zoom={zoom} onChange={setZoom} />
					<ProgressPill sessionId={sessionId} />
				</View>
				<UnsavedBanner />
				<View style={[styles.pills, styles.firstBottomRow]}>
					<DuplicateRulePill onPress={() => setIsRuleSheetOpen(true)} />
					<UndoPill sessionId={sessionId} />
				</View>
				<LastScanCard sessionId={sessionId} />
				{mode === "multi" && <AddAllButton controller={controller} onPress={addAll} />}
				<CountBar sessionId={sessionId} onDone={onDone} />
			</View>
			{isRuleSheetOpen && (
				<Sheet title={DUPLICATE_RULE_TITLE} onClose={() => setIsRuleSheetOpen(false)}>
					<DuplicateRuleList value={duplicateRule} onChange={selectRule} />
				</Sheet>
			)}
			{addAllSheet}
		</>
	);
}

const styles = StyleSheet.create({
	controls: {
		...CONTENT_COLUMN,
		flex: 1,
		gap: 10,
		paddingHorizontal: 16,
		pointerEvents: "box-none",
	},
	header: { flexDirection: "row" },
	pills: {
		flexDirection: "row",

		justifyContent: "center",
		gap: 8,
		pointerEvents: "box-none",
	},
	firstBottomRow: { marginTop: "auto", flexWrap: "wrap" },
});
