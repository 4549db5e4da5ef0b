import { UserError } from "@/domain/UserError";
import { createListTable } from "./createListTable";
import { decodeText } from "./decodeText";
import { assertListByteLength } from "./listLimits";
import type { ListTable } from "./listTable";
import { parseDelimitedText } from "./parseDelimitedText";
import { readWorkbook } from "./readWorkbook";

export type ListFile = { name: string; byteLength: number; readBytes(): Promise<Uint8Array> };

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** The start of a PDF, RTF, XML, HTML or JSON document. */
const DOCUMENT_START = /^\s*(%PDF-|\{\\rtf|<(\?xml|!doctype|html|table)|\[\s*\{|\{\s*\n)/i;

/** Reads a CSV, TSV, text or .xlsx file, whatever its extension. Rejects with a UserError. */
export async function readListFile(file: ListFile): Promise<ListTable> {
	assertListByteLength(file.byteLength);
	const bytes = await file.readBytes().catch((cause: unknown) => {
		throw new UserError(`“${file.name}” couldn’t be opened. Choose it again.`, { cause });
	});
	// Some document providers report a size of 0.
	assertListByteLength(bytes.length);
	if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbook(bytes);
	if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
		throw new UserError(
			`“${file.name}” is an older Office file or has a password. Save the sheet as .xlsx without a password, or as CSV.`,
		);
	}
	const formatError = new UserError(
		`“${file.name}” isn’t a list that can be read. Save it as CSV UTF-8 or Excel (.xlsx), or paste the codes.`,
	);
	let text: string;
	try {
		text = decodeText(bytes);
	} catch {
		throw formatError;
	}
	if (text.includes("\0") || DOCUMENT_START.test(text) || /\.json$/i.test(file.name)) {
		throw formatError;
	}
	return readListText(text);
}

/** Reads pasted text. Throws a UserError. */
export function readListText(text: string): ListTable {
	assertListByteLength(text.length);
	// A BOM can precede pasted text, and DOS programs end a file with SUB (0x1A).
	const startIndex = text.startsWith("\ufeff") ? 1 : 0;
	const endIndex = text.endsWith("\u001a") ? -1 : undefined;
	return createListTable(parseDelimitedText(text.slice(startIndex, endIndex)));
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
	return signature.every((byte, index) => bytes[index] === byte);
}
