// Runs in a child process, because a Jest worker cannot change its time zone. Prints the UTC
// offsets that it covered and each time at which createDateFormatter and date-fns disagree.
import { format } from "date-fns/format";
import { createDateFormatter } from "@/domain/export/dateFormat";

const DATE_FORMAT = "EEE yyyy-MM-dd HH:mm:ss h a XXX";
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const formatDate = createDateFormatter(DATE_FORMAT);
const offsetsInMinutes = new Set<number>();
const mismatches: string[] = [];

const getOffset = (timeMs: number) => new Date(timeMs).getTimezoneOffset();

for (let timeMs = Date.UTC(2027, 0); timeMs < Date.UTC(2028, 0);) {
	const date = new Date(timeMs);
	offsetsInMinutes.add(getOffset(timeMs));
	if (formatDate(date) !== format(date, DATE_FORMAT)) mismatches.push(date.toISOString());
	const isNearTransition = getOffset(timeMs - DAY_MS) !== getOffset(timeMs + DAY_MS);
	timeMs += (isNearTransition ? 7 : 433) * MINUTE_MS + 1_000;
}

console.log(JSON.stringify({ offsetsInMinutes: Array.from(offsetsInMinutes), mismatches }));
