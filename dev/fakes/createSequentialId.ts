let idCount = 0;

/** Returns a deterministic id that has the shape and length of a UUID. */
export function createSequentialId(): string {
	idCount++;
	return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}
