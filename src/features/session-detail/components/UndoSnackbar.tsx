import { useEffect } from "react";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useStore } from "zustand";
import { useStores } from "@/components/AppContext";
import { formatValueExcerpt } from "@/components/codeDisplay";
import { SESSION_FULL_MESSAGE } from "@/components/messages";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useShowToast } from "@/components/ui/Toast";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { PendingUndo } from "@/stores/RowStore";
import { RADII } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";

function Snackbar({ pendingUndo }: { pendingUndo: PendingUndo }) {
	const styles = useStyles(themedStyles);
	const { rows } = useStores();
	const showToast = useShowToast();
	const message = `Removed ${formatValueExcerpt(pendingUndo.row.value)}`;
	useAnnouncement(`${message}. Undo is available.`);
	useEffect(() => {
		const timer = setTimeout(() => rows.clearPendingUndo(), pendingUndo.expiresAt - Date.now());
		return () => clearTimeout(timer);
	}, [rows, pendingUndo]);

	function undoDelete() {
		if (rows.undoDelete() === "full")
			showToast(`Couldn’t restore the row. ${SESSION_FULL_MESSAGE}.`, "danger");
	}

	return (
		<Animated.View
			entering={FadeInDown.duration(200)}
			exiting={FadeOut.duration(200)}
			style={styles.snackbar}
		>
			<Text color="inverseText" numberOfLines={1} style={styles.message}>
				{message}
			</Text>
			<TextButton label="Undo" color="inverseAccentText" onPress={undoDelete} />
		</Animated.View>
	);
}

export function UndoSnackbar({ sessionId }: { sessionId: string }) {
	const pendingUndo = useStore(useStores().rows.state, (state) => state.pendingUndo);
	return pendingUndo?.sessionId === sessionId ? <Snackbar pendingUndo={pendingUndo} /> : null;
}

const themedStyles = createThemedStyles((colors) => ({
	snackbar: {
		position: "absolute",
		zIndex: 1,
		left: 16,
		right: 16,
		bottom: 4,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingVertical: 4,
		paddingLeft: 18,
		paddingRight: 14,
		borderRadius: RADII.control,
		backgroundColor: colors.inverseSurface,
		boxShadow: `0 8px 24px ${colors.shadow}`,
	},
	message: { flex: 1 },
}));
