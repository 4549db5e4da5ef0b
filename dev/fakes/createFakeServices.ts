import type { PickedFile } from "@/services/file-picker/FilePicker";
import type { Services } from "@/services/Services";
import type { FeedbackKind } from "@/services/scan-feedback/ScanFeedback";
import { createSequentialId } from "./createSequentialId";
import { FakeScanner } from "./FakeScanner";
import { FakeShare } from "./FakeShare";
import { FakeStorage } from "./FakeStorage";

class FakeClipboard {
	maxTextLength = Number.POSITIVE_INFINITY;
	text = "";

	async copyText(text: string): Promise<void> {
		this.text = text;
	}

	async readText(): Promise<string> {
		return this.text;
	}
}

class FakeScanFeedback {
	readonly haptics: FeedbackKind[] = [];
	readonly sounds: FeedbackKind[] = [];

	playHaptic(kind: FeedbackKind): void {
		this.haptics.push(kind);
	}

	playSound(kind: FeedbackKind): void {
		this.sounds.push(kind);
	}
}

class FakeFilePicker {
	private file: PickedFile | null = null;

	setFile(name: string, bytes: Uint8Array): void {
		this.file = { name, byteLength: bytes.length, readBytes: async () => bytes };
	}

	async pickFile(): Promise<PickedFile | null> {
		return this.file;
	}
}

export function createFakeServices(storage = new FakeStorage()) {
	return {
		scanner: new FakeScanner(),
		storage,
		share: new FakeShare(),
		clipboard: new FakeClipboard(),
		scanFeedback: new FakeScanFeedback(),
		filePicker: new FakeFilePicker(),
		appVersion: "0.0.0",
		createId: createSequentialId,
		setNativeTheme: () => {},
	} satisfies Services;
}
