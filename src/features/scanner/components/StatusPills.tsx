import { StyleSheet, View } from "react-native";
import { useSessions, useSettings, useStores } from "@/components/AppContext";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { DuplicateRule } from "@/domain/settings";
import { formatInteger } from "@/domain/text";
import { CAMERA_COLORS } from "@/theme/colors";
import { useIsCompact } from "@/theme/layout";
import { LIMITED_FONT_SCALE } from "@/theme/typography";
import { useLastScanOutcomes } from "../hooks/useLastScanOutcomes";
import { cameraStyles } from "./cameraStyles";

const RULE_LABELS: Record<DuplicateRule, string> = {
	count: "count",
	ignore: "ignore",
	newRow: "new row",
};

function PillText({ text }: { text: string }) {
	return (
		<Text variant="control" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={cameraStyles.text}>
			{text}
		</Text>
	);
}

/** The progress against the expected list. Renders nothing without a list. */
export function ProgressPill({ sessionId }: { sessionId: string }) {
	const { sessions } = useStores();
	const progress = useSessions(() => sessions.getSummary(sessionId).checkProgress);
	if (!progress) return null;
	const isComplete = progress.foundCount === progress.expectedCount;
	return (
		<View accessible style={[cameraStyles.pill, isComplete && styles.complete]}>
			<Icon name={isComplete ? "checkCircle" : "listChecks"} size={17} color={CAMERA_COLORS.text} />
			<PillText
				text={`${formatInteger(progress.foundCount)} of ${formatInteger(progress.expectedCount)}`}
			/>
		</View>
	);
}

export function DuplicateRulePill({ onPress }: { onPress: () => void }) {
	const isCompact = useIsCompact();
	const duplicateRule = useSettings((settings) => settings.duplicateRule);
	return (
		<Touchable onPress={onPress} style={cameraStyles.pill}>
			{!isCompact && <Icon name="repeat" size={15} color={CAMERA_COLORS.text} />}
			<PillText text={`Repeats: ${RULE_LABELS[duplicateRule]}`} />
			<Icon name="chevronDown" size={16} color={CAMERA_COLORS.text} />
		</Touchable>
	);
}

/** Reverts the last scan or batch. Renders nothing before the first scan. */
export function UndoPill({ sessionId }: { sessionId: string }) {
	const { rows } = useStores();
	const isCompact = useIsCompact();
	const codeCount = useLastScanOutcomes(sessionId).length;
	if (codeCount === 0) return null;
	return (
		<Touchable onPress={() => rows.undoLastScan()} style={cameraStyles.pill}>
			{!isCompact && <Icon name="undo" size={17} color={CAMERA_COLORS.text} />}
			<PillText text={codeCount === 1 ? "Undo" : `Undo ${codeCount}`} />
		</Touchable>
	);
}

const styles = StyleSheet.create({ complete: { backgroundColor: CAMERA_COLORS.listedBadge } });
