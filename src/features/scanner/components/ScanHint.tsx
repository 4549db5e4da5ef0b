import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useSettings } from "@/components/AppContext";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SYMBOLOGIES } from "@/domain/codes/symbology";
import { formatCount } from "@/domain/text";
import type { ScanController } from "@/stores/scanning/ScanController";
import { CAMERA_COLORS } from "@/theme/colors";
import { cameraStyles } from "./cameraStyles";

const PROMPT_DELAY_MS = 1_000;
const ADVICE_DELAY_MS = 8_000;

function Hint({ text, icon }: { text: string; icon: "scan" | "lightbulb" | "spinner" }) {
	return (
		<View accessible style={[cameraStyles.pill, styles.hint]}>
			{icon === "spinner" ? (
				<ActivityIndicator color={CAMERA_COLORS.text} />
			) : (
				<Icon name={icon} size={18} color={CAMERA_COLORS.text} />
			)}
			<Text variant="control" style={[cameraStyles.text, styles.text]}>
				{text}
			</Text>
		</View>
	);
}

/** Mounted while no label is in view. The delay keeps it from flickering between two labels. */
function EmptyViewHint() {
	const disabledCount = useSettings(
		(settings) => SYMBOLOGIES.length - settings.enabledSymbologies.length,
	);
	const [stage, setStage] = useState<"hidden" | "prompt" | "advice">("hidden");
	useEffect(() => {
		const timers = [
			setTimeout(() => setStage("prompt"), PROMPT_DELAY_MS),
			setTimeout(() => setStage("advice"), ADVICE_DELAY_MS),
		];
		return () => timers.forEach(clearTimeout);
	}, []);
	if (stage === "hidden") return null;
	if (stage === "prompt") return <Hint icon="scan" text="Point the camera at your labels" />;
	const typeAdvice =
		disabledCount > 0
			? ` ${formatCount(disabledCount, "code type is", "code types are")} switched off in Settings.`
			: "";
	return (
		<Hint
			icon="lightbulb"
			text={`Not reading? Add light, or move closer or further away.${typeAdvice}`}
		/>
	);
}

export function ScanHint({
	controller,
	isCameraReady,
}: {
	controller: ScanController;
	isCameraReady: boolean;
}) {
	const hasMarkers = useStore(controller.overlayState, (state) => state.markers.length > 0);
	if (hasMarkers) return null;
	return isCameraReady ? <EmptyViewHint /> : <Hint icon="spinner" text="Starting camera…" />;
}

const styles = StyleSheet.create({
	hint: { maxWidth: 288, gap: 10, paddingVertical: 12 },
	text: { flexShrink: 1 },
});
