import { TextDecoder } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";

const SAMPLE_BYTE_LENGTH = 8 * 1024;

/** Throws a RangeError if the detected encoding is not in the WHATWG Encoding Standard. */
export function decodeText(bytes: Uint8Array): string {
	return new TextDecoder(detect(getDetectionSample(bytes)) ?? undefined).decode(bytes);
}

/**
 * The detector makes dozens of passes over its input, so it gets only the block with the first
 * non-ASCII byte and the block after it. The ASCII before them does not tell encodings apart.
 */
function getDetectionSample(bytes: Uint8Array): Uint8Array {
	const blockLength = SAMPLE_BYTE_LENGTH / 2;
	const nonAsciiIndex = Math.max(
		0,
		bytes.findIndex((byte) => byte > 0x7f),
	);
	const startIndex = nonAsciiIndex - (nonAsciiIndex % blockLength);
	return bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_LENGTH);
}
