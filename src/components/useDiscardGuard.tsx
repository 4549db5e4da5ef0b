import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";
import { ConfirmationSheet } from "./ui/ConfirmationSheet";

type DiscardGuard = {
	/** Render this element in the screen. */
	discardSheet: ReactNode;
	/** Leaves without the question, after a save. `navigate` defaults to going back. */
	closeScreen: (navigate?: () => void) => void;
};

/** Asks before any navigation removes the screen while `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
	const isClosingRef = useRef(false);
	usePreventRemove(hasChanges, ({ data }) => {
		if (isClosingRef.current) navigation.dispatch(data.action);
		else setBlockedAction(data.action);
	});
	return {
		closeScreen: (navigate) => {
			isClosingRef.current = true;
			if (navigate) navigate();
			else navigation.goBack();
		},
		discardSheet: blockedAction && (
			<ConfirmationSheet
				title="Discard changes?"
				message="What you entered here hasn’t been saved."
				actions={[
					{
						label: "Discard",
						variant: "danger",
						onPress: () => navigation.dispatch(blockedAction),
					},
				]}
				cancelLabel="Keep editing"
				onClose={() => setBlockedAction(null)}
			/>
		),
	};
}
