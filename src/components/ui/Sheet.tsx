import {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
	BottomSheetModal,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, RADII, SCREEN_MARGIN } from "@/theme/layout";
import { SLOW_TIMING } from "@/theme/motion";
import { createThemedStyles, useColors, useStyles } from "@/theme/ThemeContext";
import { IconButton } from "./IconButton";
import { useModalAccessibility } from "./SheetProvider";
import { Text } from "./Text";
import { useBackHandler } from "./useBackHandler";

export type SheetProps = { title: string; onClose: () => void; children: ReactNode };

export function SheetHeader({ title, onClose }: Omit<SheetProps, "children">) {
	const styles = useStyles(themedStyles);
	return (
		<View style={styles.header}>
			<Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
				{title}
			</Text>
			<IconButton icon="close" label="Close" onPress={onClose} />
		</View>
	);
}

function Backdrop(props: BottomSheetBackdropProps) {
	const style = [props.style, { backgroundColor: useColors().scrim }];
	return (
		<BottomSheetBackdrop
			{...props}
			accessible={false}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			opacity={1}
			style={style}
		/>
	);
}

// Replaces the default, which screen readers announce as an adjustable "Bottom Sheet".
function Background({ style }: BottomSheetBackgroundProps) {
	return <View style={[style, useStyles(themedStyles).background]} />;
}

/** A bottom sheet for menus and confirmations. It opens on mount and closes on unmount. */
export function Sheet({ title, onClose, children }: SheetProps) {
	const styles = useStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const { height } = useWindowDimensions();
	const modalRef = useRef<BottomSheetModal>(null);
	const isMountedRef = useRef(false);
	useBackHandler(true, onClose);
	useModalAccessibility();
	useEffect(() => {
		isMountedRef.current = true;
		Keyboard.dismiss();
		modalRef.current?.present();
		return () => {
			isMountedRef.current = false;
		};
	}, []);

	// The closing animation outlives the component, and its end must not close a later sheet.
	function handleDismiss() {
		if (isMountedRef.current) onClose();
	}

	return (
		<BottomSheetModal
			ref={modalRef}
			accessible={false}
			stackBehavior="push"
			onDismiss={handleDismiss}
			animationConfigs={SLOW_TIMING}
			backdropComponent={Backdrop}
			backgroundComponent={Background}
			handleComponent={null}
			maxDynamicContentSize={height - insets.top - 24}
		>
			<BottomSheetScrollView>
				<View
					role="dialog"
					aria-modal
					aria-label={title}
					onAccessibilityEscape={onClose}
					style={[styles.content, { paddingBottom: insets.bottom + 20 }]}
				>
					<SheetHeader title={title} onClose={onClose} />
					{children}
				</View>
			</BottomSheetScrollView>
		</BottomSheetModal>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	background: {
		backgroundColor: colors.background,
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
	},
	content: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN, gap: 14 },
	header: { flexDirection: "row", alignItems: "center", gap: 12, paddingTop: 20 },
	title: { flex: 1 },
}));
