import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes the screen reader speak `message` on mount and on each change. */
export function useAnnouncement(message: string): void {
	useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
