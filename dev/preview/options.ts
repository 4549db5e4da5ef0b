import { useSyncExternalStore } from "react";

/** The dev panel sets these in the URL hash, so that a change does not reload the app. */
export type OptionName = "scene" | "fault" | "sample";

export function getOption(name: OptionName): string {
	return new URLSearchParams(location.hash.slice(1)).get(name) ?? "";
}

function subscribeToOptions(onChange: () => void): () => void {
	addEventListener("hashchange", onChange);
	return () => removeEventListener("hashchange", onChange);
}

export function useOption(name: OptionName): string {
	return useSyncExternalStore(subscribeToOptions, () => getOption(name));
}

/** Returns the option and removes it from the URL, so that a reload does not apply it again. */
export function takeOption(name: OptionName): string {
	const options = new URLSearchParams(location.hash.slice(1));
	const value = options.get(name) ?? "";
	options.delete(name);
	history.replaceState(null, "", `#${options}`);
	return value;
}
