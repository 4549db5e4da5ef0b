import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { lightFormat } from "date-fns/lightFormat";

const MONTH_NAMES = [
	"Jan",
	"Feb",
	"Mar",
	"Apr",
	"May",
	"Jun",
	"Jul",
	"Aug",
	"Sep",
	"Oct",
	"Nov",
	"Dec",
];

function formatDay(date: Date): string {
	const day = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
	return isThisYear(date) ? day : `${day} ${date.getFullYear()}`;
}

/** Formats an ISO timestamp as "14:32" if it is today, and otherwise as "8 Jan". */
export function formatTimeOrDay(timestamp: string): string {
	const date = new Date(timestamp);
	return isToday(date) ? lightFormat(date, "HH:mm") : formatDay(date);
}

/** Formats an ISO timestamp as "14:32" if it is today, and otherwise as "8 Jan 14:32". */
export function formatDayAndTime(timestamp: string): string {
	const date = new Date(timestamp);
	if (Number.isNaN(date.getTime())) return "Unknown time";
	const time = lightFormat(date, "HH:mm");
	return isToday(date) ? time : `${formatDay(date)} ${time}`;
}
