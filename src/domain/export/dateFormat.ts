import { format, longFormatters } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { DEFAULT_DATE_FORMAT } from "./template";

export const DATE_FORMAT_PRESETS = [
	DEFAULT_DATE_FORMAT,
	"yyyy-MM-dd",
	"dd/MM/yyyy HH:mm",
	"dd.MM.yyyy HH:mm",
	"MM/dd/yyyy h:mm a",
	"yyyy-MM-dd'T'HH:mm:ssXXX",
] as const;

/** The token grammar of date-fns `format`: an ordinal, a letter run, quoted text or a character. */
const TOKEN_PATTERN = /[yYQqMLwIdDecihHKkms]o|(\w)\1*|''|'(''|[^'])+('|$)|./g;
const LOCALIZED_TOKEN_PATTERN = /P+p+|P+|p+|''|'(''|[^'])+('|$)/g;

const TOKEN_ALIASES: Record<string, string> = { YYYY: "yyyy", YY: "yy", DD: "dd" };

/** Week-year and day-of-year tokens that are nearly always typed for `yyyy`, `d` and `do`. */
const AMBIGUOUS_TOKEN_PATTERN = /^(Y|Do?$)/;

/** A local date field. Two dates with the same key give the same text for each of its tokens. */
type DateField = { tokenLetters: string; getKey(date: Date): number };

const DATE_FIELDS: readonly DateField[] = [
	{
		tokenLetters: "GyRuQqMLwIdDEeci",
		getKey: (date) => (date.getFullYear() * 12 + date.getMonth()) * 32 + date.getDate(),
	},
	{ tokenLetters: "abBhHKk", getKey: (date) => date.getHours() },
	{ tokenLetters: "m", getKey: (date) => date.getMinutes() },
	{ tokenLetters: "s", getKey: (date) => date.getSeconds() },
	{ tokenLetters: "S", getKey: (date) => date.getMilliseconds() },
	{ tokenLetters: "XxOz", getKey: (date) => date.getTimezoneOffset() },
	{ tokenLetters: "tT", getKey: (date) => date.getTime() },
];

function findDateField(token: string): DateField | undefined {
	return DATE_FIELDS.find((field) => field.tokenLetters.includes(token.charAt(0)));
}

/** Splits `dateFormat` into date-fns tokens, with aliases and the `P` and `p` tokens resolved. */
function parseDateFormat(dateFormat: string): string[] {
	const resolvedFormat = dateFormat
		.replace(TOKEN_PATTERN, (token) => TOKEN_ALIASES[token] ?? token)
		.replace(
			LOCALIZED_TOKEN_PATTERN,
			(token) => longFormatters[token.charAt(0)]?.(token, enUS.formatLong) ?? token,
		);
	return resolvedFormat.match(TOKEN_PATTERN) ?? [];
}

/** Returns the user-facing reason why `dateFormat` is invalid, or undefined if it is valid. */
export function findDateFormatError(dateFormat: string): string | undefined {
	const tokens = parseDateFormat(dateFormat);
	for (const token of tokens) {
		if (AMBIGUOUS_TOKEN_PATTERN.test(token)) {
			return token.startsWith("Y") ? "Use yyyy for the year." : "Use d or dd for the day.";
		}
		if (/^[a-z]/i.test(token) && !findDateField(token)) {
			return `“${token}” isn't part of a date. Put plain text in single quotes, like 'at'.`;
		}
	}
	return tokens.some(findDateField) ? undefined : `Enter a format such as ${DEFAULT_DATE_FORMAT}.`;
}

/** Returns a user-facing hint if a minute token stands beside date tokens and not time tokens. */
export function findDateFormatHint(dateFormat: string): string | undefined {
	const letters = parseDateFormat(dateFormat)
		.filter(findDateField)
		.map((token) => token.charAt(0))
		.join("");
	const lettersWithoutTime = letters.replace(/[hHKk]m|ms/g, "-");
	return /[yd]m|m[yd]/.test(lettersWithoutTime)
		? "mm means minutes. Use MM for the month."
		: undefined;
}

type Segment = { field: DateField; pattern: string; cache: Map<number, string> };

/** Groups consecutive tokens of one field, together with the literal text around them. */
function groupTokens(tokens: readonly string[]): Segment[] {
	const segments: Segment[] = [];
	let pattern = "";
	for (const token of tokens) {
		const field = findDateField(token);
		const lastSegment = segments[segments.length - 1];
		pattern += token;
		if (field && field !== lastSegment?.field) {
			segments.push({ field, pattern, cache: new Map() });
			pattern = "";
		} else if (lastSegment) {
			lastSegment.pattern += pattern;
			pattern = "";
		}
	}
	return segments;
}

/**
 * Returns a function that formats a date in local time. date-fns `format` parses its pattern on
 * every call, so its output is cached per segment. Cache keys are local date fields, never UTC
 * intervals, which keeps them correct for every UTC offset and across DST transitions.
 */
export function createDateFormatter(dateFormat: string): (date: Date) => string {
	if (findDateFormatError(dateFormat)) {
		throw new RangeError(`dateFormat ${JSON.stringify(dateFormat)} is invalid`);
	}
	const segments = groupTokens(parseDateFormat(dateFormat));
	return (date) =>
		segments.reduce((text, { field, pattern, cache }) => {
			const key = field.getKey(date);
			let segmentText = cache.get(key);
			if (segmentText === undefined) {
				// Without the option, date-fns logs a warning for the day-of-year token DDD.
				segmentText = format(date, pattern, { useAdditionalDayOfYearTokens: true });
				cache.set(key, segmentText);
			}
			return text + segmentText;
		}, "");
}

/** The day exceeds 12 and all fields differ, so that an example shows which token is which. */
const EXAMPLE_DATE = new Date(2027, 0, 31, 14, 5, 9);

/** Returns `date` in `dateFormat`, or undefined if `dateFormat` is invalid. */
export function formatDateExample(dateFormat: string, date = EXAMPLE_DATE): string | undefined {
	return findDateFormatError(dateFormat) ? undefined : createDateFormatter(dateFormat)(date);
}
