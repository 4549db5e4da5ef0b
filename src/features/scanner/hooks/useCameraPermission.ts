import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "@/components/AppContext";
import { useAppStateListener } from "@/components/useAppStateListener";
import type { CameraPermission } from "@/services/scanner/Scanner";

type CameraPermissionState = {
	/** Null until the first read completes. */
	permission: CameraPermission | null;
	requestPermission: () => void;
};

/** Reads the permission on each return to the foreground, since system settings can change it. */
export function useCameraPermission(): CameraPermissionState {
	const { scanner } = useServices();
	const [permission, setPermission] = useState<CameraPermission | null>(null);
	const [wasRequested, setWasRequested] = useState(false);

	function applyPermission(result: Promise<CameraPermission>): Promise<void> {
		return result.then(setPermission, () => setPermission("denied"));
	}

	const readPermission = useEffectEvent(() => applyPermission(scanner.getPermission()));
	useEffect(() => {
		readPermission();
	}, []);
	useAppStateListener((status) => {
		if (status === "active") applyPermission(scanner.getPermission());
	});

	return {
		// Android allows a second request after a refusal, but the user has just answered.
		permission: permission === "requestable" && wasRequested ? "denied" : permission,
		requestPermission: () =>
			applyPermission(scanner.requestPermission()).then(() => setWasRequested(true)),
	};
}
