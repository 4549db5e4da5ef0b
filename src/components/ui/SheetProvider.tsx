import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
	createContext,
	type Dispatch,
	type ReactNode,
	type SetStateAction,
	use,
	useEffect,
	useState,
} from "react";
import { StyleSheet, View } from "react-native";

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {
	throw new Error("Sheet requires a SheetProvider ancestor");
});

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useModalAccessibility(): void {
	const setOpenCount = use(SetOpenCountContext);
	useEffect(() => {
		setOpenCount((count) => count + 1);
		return () => setOpenCount((count) => count - 1);
	}, [setOpenCount]);
}

/** Renders every Sheet above `children`. */
export function SheetProvider({ children }: { children: ReactNode }) {
	const [openCount, setOpenCount] = useState(0);
	return (
		<SetOpenCountContext value={setOpenCount}>
			<BottomSheetModalProvider>
				<View aria-hidden={openCount > 0} collapsable={false} style={styles.screens}>
					{children}
				</View>
			</BottomSheetModalProvider>
		</SetOpenCountContext>
	);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
