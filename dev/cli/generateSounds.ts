/** Writes the scan sounds. Usage: npx tsx dev/cli/generateSounds.ts */
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { FeedbackKind } from "@/services/scan-feedback/ScanFeedback";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../src/services/scan-feedback/sounds");
const SAMPLE_RATE_HZ = 44_100;
const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.7 * 0x7fff;

/** A fade at both ends of a tone prevents an audible click. */
const FADE_DURATION_MS = 5;

/** A `frequencyHz` of 0 is silence. */
type Tone = { frequencyHz: number; durationMs: number };

/** The sounds differ in both pitch and rhythm: one high tone, two short tones, a falling pair. */
const SOUNDS: Record<FeedbackKind, Tone[]> = {
	new: [{ frequencyHz: 2093, durationMs: 80 }],
	repeat: [
		{ frequencyHz: 1319, durationMs: 45 },
		{ frequencyHz: 0, durationMs: 35 },
		{ frequencyHz: 1319, durationMs: 45 },
	],
	warning: [
		{ frequencyHz: 784, durationMs: 110 },
		{ frequencyHz: 554, durationMs: 190 },
	],
};

function synthesizeTone({ frequencyHz, durationMs }: Tone): number[] {
	const sampleCount = Math.round(durationMs * SAMPLES_PER_MS);
	return Array.from({ length: sampleCount }, (_, index) => {
		const edgeDistanceMs = Math.min(index, sampleCount - 1 - index) / SAMPLES_PER_MS;
		const gain = Math.min(1, edgeDistanceMs / FADE_DURATION_MS);
		const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
		return Math.round(PEAK_AMPLITUDE * gain * Math.sin(phase));
	});
}

/** Encodes `samples` as a 16-bit mono PCM WAVE file. */
function encodeWave(samples: number[]): Buffer {
	const headerLength = 44;
	const file = Buffer.alloc(headerLength + samples.length * BYTES_PER_SAMPLE);
	file.write("RIFF", 0);
	file.writeUInt32LE(file.length - 8, 4);
	file.write("WAVEfmt ", 8);
	file.writeUInt32LE(16, 16); // Format chunk length
	file.writeUInt16LE(1, 20); // PCM
	file.writeUInt16LE(1, 22); // Channel count
	file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
	file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
	file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
	file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
	file.write("data", 36);
	file.writeUInt32LE(file.length - headerLength, 40);
	for (const [index, sample] of samples.entries()) {
		file.writeInt16LE(sample, headerLength + index * BYTES_PER_SAMPLE);
	}
	return file;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [kind, tones] of Object.entries(SOUNDS)) {
	const samples = tones.flatMap(synthesizeTone);
	writeFileSync(path.join(OUTPUT_DIRECTORY, `${kind}.wav`), encodeWave(samples));
}
