import { useIsFocused, useNavigationState, useRoute } from "@react-navigation/native";
import { createContext, use, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { Settings } from "@/domain/settings";
import { FORM_SHEET_ROUTES } from "@/navigation/routes";
import type { Services } from "@/services/Services";
import type { Stores } from "@/stores/createStores";
import type { SessionIndex } from "@/stores/persistence/SessionRepository";

type AppContextValue = { services: Services; stores: Stores };

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
	const context = use(AppContext);
	if (!context) throw new Error("AppContext has no provider");
	return context;
}

export function useServices(): Services {
	return useAppContext().services;
}

export function useStores(): Stores {
	return useAppContext().stores;
}

export function useSettings<T>(selector: (settings: Settings) => T): T {
	return useStore(useStores().settings.state, selector);
}

function useIsScreenVisible(): boolean {
	const { key } = useRoute();
	const isUnderFormSheet = useNavigationState(
		({ routes, index }) =>
			routes[index - 1]?.key === key && FORM_SHEET_ROUTES.includes(routes[index]?.name ?? ""),
	);
	return useIsFocused() || isUnderFormSheet;
}

const subscribeToNothing = () => () => {};

/**
 * Selects from the session store, including its row tables. Only a visible screen subscribes, so
 * a scan never renders the lists under the Scanner. `selector` must return a stable value.
 */
export function useSessions<T>(selector: (state: SessionIndex) => T): T {
	const { state } = useStores().sessions;
	const subscribe = useIsScreenVisible() ? state.subscribe : subscribeToNothing;
	return useSyncExternalStore(subscribe, () => selector(state.getState()));
}
