import { useEffect } from "react";
import { useStores } from "./AppContext";
import { useShowToast } from "./ui/Toast";
import { useAppStateListener } from "./useAppStateListener";

/** Reports reset settings, a failed write and its recovery. Retries on each foreground change. */
export function useStorageAlerts(): void {
	const { persistence, settings } = useStores();
	const showToast = useShowToast();
	useAppStateListener(() => persistence.flushWrites());
	useEffect(() => {
		if (settings.wasDamaged)
			showToast("Your settings were reset. Check them before you scan.", "warning");
	}, [settings, showToast]);
	useEffect(
		() =>
			persistence.statusStore.subscribe(({ hasUnsavedChanges }) => {
				if (hasUnsavedChanges) showToast("Couldn’t save. Storage is full.", "danger");
				else showToast("Everything is saved");
			}),
		[persistence, showToast],
	);
}
