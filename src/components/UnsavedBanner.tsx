import type { StyleProp, ViewStyle } from "react-native";
import { useStore } from "zustand";
import { useStores } from "./AppContext";
import { Notice } from "./ui/Notice";

export function UnsavedBanner({ style }: { style?: StyleProp<ViewStyle> }) {
	const { hasUnsavedChanges } = useStore(useStores().persistence.statusStore);
	if (!hasUnsavedChanges) return null;
	return (
		<Notice
			message="Not saved: storage is full. Free some space, or export before you close the app."
			style={style}
		/>
	);
}
