import { UserError } from "@/domain/UserError";

export const SESSION_FULL_MESSAGE = "Session full — start a new one";

/** Returns the message of a UserError. Other errors are technical, and give `fallbackMessage`. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
	return error instanceof UserError ? error.message : fallbackMessage;
}

export const FILE_WRITE_FAILURE_MESSAGE = "Couldn’t write the file. Free some space and try again.";
export const SHARE_FAILURE_MESSAGE = "Couldn’t open the share sheet. Try again.";

export function formatDamageWarning(sessionNames: readonly string[]): string {
	return `Part of ${sessionNames.map((name) => `“${name}”`).join(", ")} couldn’t be read and is left out.`;
}
