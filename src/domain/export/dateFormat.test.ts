import { execFileSync } from "node:child_process";
import { PROPERTY_OPTIONS } from "@dev/testing/export/fixtures";
import { format } from "date-fns/format";
import fc from "fast-check";
import {
	createDateFormatter,
	DATE_FORMAT_PRESETS,
	findDateFormatError,
	findDateFormatHint,
	formatDateExample,
} from "./dateFormat";

const TOKENS = [
	..."G y yy yyyy R u Q qqq M MM MMMM Mo LLL w wo I d dd do DDD E EEEE e c i".split(" "),
	..."a aaaa b B h hh H HH Ho K k m mm s ss S SSS X XXX x O zzzz t T P PPPP p pp PPpppp".split(" "),
];
const LITERALS = [
	" ",
	"-",
	":",
	"_",
	" 'at' ",
	" 'YYYY P' ",
	" '' ",
	" 'o''clock' ",
	"年",
	"😀",
	"0",
];

const dateFormatArbitrary = fc
	.array(fc.tuple(fc.constantFrom(...LITERALS), fc.constantFrom(...TOKENS)), { minLength: 1 })
	.map((pairs) => pairs.flat().join(""));

/** Each date differs from the previous one by a few of one unit, so that caches are reused. */
const dateSequenceArbitrary = fc
	.array(
		fc.tuple(
			fc.integer({ min: -3, max: 3 }),
			fc.constantFrom(1, 1_000, 60_000, 3_600_000, 86_400_000, 31 * 86_400_000, 365 * 86_400_000),
		),
		{ minLength: 10 },
	)
	.map((steps) => {
		let timeMs = new Date(2027, 0, 1).getTime();
		return steps.map(([count, unitMs]) => {
			timeMs += count * unitMs;
			return new Date(timeMs);
		});
	});

describe("createDateFormatter", () => {
	it("equals date-fns format for any tokens and dates", () => {
		const options = { useAdditionalDayOfYearTokens: true };
		fc.assert(
			fc.property(dateFormatArbitrary, dateSequenceArbitrary, (dateFormat, dates) => {
				expect(dates.map(createDateFormatter(dateFormat))).toEqual(
					dates.map((date) => format(date, dateFormat, options)),
				);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it.each([
		["America/New_York", [300, 240]],
		["America/Santiago", [180, 240]],
		["Australia/Lord_Howe", [-660, -630]],
		["Asia/Kathmandu", [-345]],
	])("equals date-fns format throughout a year in %s", (timeZone, offsetsInMinutes) => {
		const scriptPath = require.resolve("@dev/testing/export/compareDateFormats.ts");
		const output = execFileSync(process.execPath, ["--import", "tsx", scriptPath], {
			encoding: "utf8",
			env: { ...process.env, TZ: timeZone },
		});
		expect(JSON.parse(output)).toEqual({ offsetsInMinutes, mismatches: [] });
	});

	it("reads YYYY, YY and DD as the calendar year and the day of the month", () => {
		expect(createDateFormatter("YYYY YY DD 'DD'")(new Date(2026, 11, 31))).toBe("2026 26 31 DD");
	});

	it("throws for exactly the formats that findDateFormatError rejects", () => {
		fc.assert(
			fc.property(fc.string({ unit: fc.constantFrom(..."yYMdDoHmPpfT'-_ \n1") }), (dateFormat) => {
				const formatDate = () => createDateFormatter(dateFormat)(new Date(2027, 0, 10));
				if (findDateFormatError(dateFormat)) expect(formatDate).toThrow("is invalid");
				else expect(formatDate).not.toThrow();
			}),
			{ ...PROPERTY_OPTIONS, numRuns: 1_000 },
		);
	});
});

describe("findDateFormatError", () => {
	it.each([
		["", "Enter a format such as yyyy-MM-dd HH:mm:ss."],
		["'today'", "Enter a format such as yyyy-MM-dd HH:mm:ss."],
		["dd.MM.JJJJ", "“JJJJ” isn't part of a date. Put plain text in single quotes, like 'at'."],
		["D/M/yyyy", "Use d or dd for the day."],
		["MMMM Do", "Use d or dd for the day."],
		["YYY", "Use yyyy for the year."],
	])("rejects %j", (dateFormat, message) => {
		expect(findDateFormatError(dateFormat)).toBe(message);
	});

	it.each(DATE_FORMAT_PRESETS)("accepts the preset %s", (dateFormat) => {
		expect(findDateFormatError(dateFormat)).toBeUndefined();
	});
});

describe("findDateFormatHint", () => {
	it.each(["yyyy-mm-dd", "DD/mm/YYYY HH:mm", "mm/dd/yy", "yyyymmddHHmmss", "HH:mm mm/dd"])(
		"points out mm in %s",
		(dateFormat) => {
			expect(findDateFormatHint(dateFormat)).toBe("mm means minutes. Use MM for the month.");
		},
	);

	it.each([...DATE_FORMAT_PRESETS, "HH:mm dd.MM.yyyy", "dd mm:ss", "yyyy 'mm' dd", "Pp"])(
		"has no hint for %s",
		(dateFormat) => {
			expect(findDateFormatHint(dateFormat)).toBeUndefined();
		},
	);
});

describe("formatDateExample", () => {
	it("formats a fixed date", () => {
		expect(formatDateExample("MM/dd/yyyy h:mm a")).toBe("01/31/2027 2:05 PM");
	});

	it("returns undefined for an invalid format", () => {
		expect(formatDateExample("foo")).toBeUndefined();
	});
});
