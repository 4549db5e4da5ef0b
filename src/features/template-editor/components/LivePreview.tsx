import { useState } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStores } from "@/components/AppContext";
import { PreviewContent } from "@/components/export/PreviewContent";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createExportPreview } from "@/domain/export/output";
import { createSessionTable } from "@/domain/export/table";
import type { ExportTemplate } from "@/domain/export/template";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";
import { getPreviewSample } from "../previewSample";

const COLLAPSED_BODY_HEIGHT = 72;
const EXPANDED_BODY_HEIGHT = 226;

/** The space that the collapsed panel takes above the keyboard. */
export const LIVE_PREVIEW_HEIGHT = MIN_TOUCH_SIZE + COLLAPSED_BODY_HEIGHT;

/** Stays at the bottom of the editor, and moves up with the keyboard. */
export function LivePreview({
	template,
	error,
}: {
	template: ExportTemplate;
	error: string | undefined;
}) {
	const styles = useStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const { sessions } = useStores();
	const [sample] = useState(() => getPreviewSample(sessions));
	const [isExpanded, setIsExpanded] = useState(false);
	return (
		<KeyboardStickyView
			offset={{ opened: insets.bottom }}
			style={[styles.panel, { paddingBottom: insets.bottom, marginBottom: -insets.bottom }]}
		>
			<Touchable
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
				style={styles.header}
			>
				<Text
					variant="label"
					numberOfLines={1}
					style={styles.label}
				>{`Live preview · ${sample.label}`}</Text>
				<Icon name={isExpanded ? "chevronDown" : "chevronUp"} />
			</Touchable>
			<View style={{ height: isExpanded ? EXPANDED_BODY_HEIGHT : COLLAPSED_BODY_HEIGHT }}>
				<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
					{error === undefined ? (
						<PreviewContent
							preview={createExportPreview(createSessionTable({ ...sample, template }))}
						/>
					) : (
						<Text color="textSecondary" style={styles.message}>{`No preview yet. ${error}`}</Text>
					)}
				</ScrollView>
			</View>
		</KeyboardStickyView>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	panel: {
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
		backgroundColor: colors.surface,
		boxShadow: `0 -8px 28px ${colors.shadow}`,
	},
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		height: MIN_TOUCH_SIZE,
		paddingHorizontal: 20,
		paddingTop: 8,
	},
	label: { flex: 1 },
	body: { paddingHorizontal: 4, marginTop: -6 },
	message: { paddingHorizontal: 16, paddingVertical: 10 },
}));
