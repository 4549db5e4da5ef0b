import { z } from "zod";
import { ROW_SYMBOLOGIES } from "@/domain/codes/symbology";
import { getMatchKey } from "@/domain/expected-list/matchKey";
import { type ExportTemplate, isExportTemplate } from "@/domain/export/template";
import { hasTemplateErrors, validateTemplate } from "@/domain/export/validateTemplate";
import { isIsoTimestamp } from "@/domain/guards";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_ROW_COUNT, MAX_VALUE_LENGTH } from "@/domain/limits";
import { ROW_SOURCES } from "@/domain/sessions/session";
import { countCodePoints } from "@/domain/text";

function createTextSchema(minLength: number, maxLength: number) {
	return z.custom<string>(
		(text) =>
			typeof text === "string" &&
			text.length >= minLength &&
			(text.length <= maxLength || countCodePoints(text) <= maxLength),
	);
}

export function hasDistinctKeys<T>(items: readonly T[], getKey: (item: T) => string): boolean {
	return new Set(items.map(getKey)).size === items.length;
}

const timestampSchema = z.custom<string>(isIsoTimestamp);
const valueSchema = createTextSchema(1, MAX_VALUE_LENGTH);
/** Session and template ids become parts of storage keys. */
const idSchema = z.guid();

const rowSchema = z.object({
	id: z.string(),
	value: valueSchema,
	symbology: z.enum(ROW_SYMBOLOGIES),
	quantity: z.int().min(1),
	scannedAt: timestampSchema,
	source: z.enum(ROW_SOURCES),
	note: createTextSchema(0, MAX_NOTE_LENGTH),
});

const expectedListSchema = z.object({
	sourceName: z.string(),
	items: z
		.array(z.object({ value: valueSchema, quantity: z.int().min(0), description: z.string() }))
		.max(MAX_ROW_COUNT)
		.refine((items) => hasDistinctKeys(items, ({ value }) => getMatchKey(value))),
});

export const sessionSchema = z.object({
	id: idSchema,
	name: createTextSchema(1, MAX_NAME_LENGTH),
	createdAt: timestampSchema,
	updatedAt: timestampSchema,
	sourceSessionIds: z.array(z.string()).nullable(),
	expectedList: expectedListSchema.nullable(),
	rows: z
		.array(rowSchema)
		.max(MAX_ROW_COUNT)
		.refine((rows) => hasDistinctKeys(rows, ({ id }) => id)),
});

export const templateSchema = z.custom<ExportTemplate>(
	(template) =>
		isExportTemplate(template) &&
		idSchema.safeParse(template.id).success &&
		!template.builtIn &&
		!hasTemplateErrors(validateTemplate(template)),
);
