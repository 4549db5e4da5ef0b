import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back action with `onBack` while `isEnabled`. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
	const handleBack = useEffectEvent(() => {
		onBack();
		return true;
	});
	useEffect(() => {
		if (!isEnabled || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
		return () => subscription.remove();
	}, [isEnabled]);
}
