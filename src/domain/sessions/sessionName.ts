import { lightFormat } from "date-fns/lightFormat";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { truncateText } from "@/domain/text";

/** Formats a name such as "Session 2027-01-10 09:30", in local time. */
export function formatDefaultName(
	prefix: "Session" | "Combined" | "Recovered",
	date: Date,
): string {
	return `${prefix} ${lightFormat(date, "yyyy-MM-dd HH:mm")}`;
}

/** Returns `name` as it is stored. An empty result is not a valid name. */
export function normalizeName(name: string): string {
	return truncateText(name.trim(), MAX_NAME_LENGTH).trimEnd();
}

/** Appends `suffix`, shortening `name` so that the result fits MAX_NAME_LENGTH. */
export function appendNameSuffix(name: string, suffix: string): string {
	return truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}
