import { MAX_NAME_LENGTH } from "@/domain/limits";
import { countCodePoints } from "@/domain/text";
import { findDateFormatError } from "./dateFormat";
import {
	type ColumnKey,
	type ExportTemplate,
	getApplicableOptions,
	type TemplateColumn,
} from "./template";

/** User-facing messages. A field without an error is undefined. */
export type TemplateErrors = {
	name?: string;
	columns?: string;
	titles: Partial<Record<ColumnKey, string>>;
	separator?: string;
	dateFormat?: string;
};

function findNameError(name: string): string | undefined {
	const nameLength = countCodePoints(name.trim());
	if (nameLength === 0) return "Enter a name.";
	return nameLength > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters.` : undefined;
}

function findTitleErrors(columns: readonly TemplateColumn[]): TemplateErrors["titles"] {
	const errors: TemplateErrors["titles"] = {};
	const usedTitles = new Set<string>();
	for (const column of columns) {
		const title = column.title.trim();
		if (title === "") errors[column.key] = "Enter a title.";
		else if (usedTitles.has(title)) errors[column.key] = "Another column has this title.";
		usedTitles.add(title);
	}
	return errors;
}

function findSeparatorError(separator: string): string | undefined {
	if (countCodePoints(separator) !== 1) return "Enter one character.";
	return /["\r\n\u0085\u2028\u2029\p{L}\p{N}]/u.test(separator)
		? "The separator can't be a quote, a line break, a letter or a digit."
		: undefined;
}

/** Disabled columns and options that do not apply to `template` are not validated. */
export function validateTemplate(template: ExportTemplate): TemplateErrors {
	const applicableOptions = getApplicableOptions(template);
	const enabledColumns = template.columns.filter((column) => column.enabled);
	return {
		name: findNameError(template.name),
		columns: enabledColumns.length === 0 ? "Turn on at least one column." : undefined,
		titles: findTitleErrors(enabledColumns),
		separator: applicableOptions.separator ? findSeparatorError(template.separator) : undefined,
		dateFormat: applicableOptions.dateFormat ? findDateFormatError(template.dateFormat) : undefined,
	};
}

/** Returns the first error that prevents a preview or an export, which excludes the name's. */
export function findOutputError(errors: TemplateErrors): string | undefined {
	return errors.columns ?? Object.values(errors.titles)[0] ?? errors.separator ?? errors.dateFormat;
}

export function hasTemplateErrors(errors: TemplateErrors): boolean {
	return (errors.name ?? findOutputError(errors)) !== undefined;
}
