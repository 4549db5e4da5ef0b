import { useEffect } from "react";
import { useStores } from "./AppContext";
import { useShowToast } from "./ui/Toast";
import { useAppStateListener } from "./useAppStateListener";

/** Reports the first failed write and the recovery, and retries on each foreground change. */
export function useSaveRecovery(): void {
	const { persistence } = useStores();
	const showToast = useShowToast();
	useAppStateListener(() => persistence.flushWrites());
	useEffect(
		() =>
			persistence.statusStore.subscribe(({ hasUnsavedChanges }) => {
				if (hasUnsavedChanges) showToast("Couldn’t save. Storage is full.", "danger");
				else showToast("Everything is saved");
			}),
		[persistence, showToast],
	);
}
