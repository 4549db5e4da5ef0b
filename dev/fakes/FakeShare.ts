import type { CachedFile, FileContent, Share } from "@/services/share/Share";

/** Records what the user shared. `outcome` scripts the next calls. */
export class FakeShare implements Share {
	maxTextLength = Number.POSITIVE_INFINITY;
	outcome: "done" | "cancelled" | "writeFailure" | "shareFailure" | "neverSettles" = "done";
	readonly sharedFiles: FileContent[] = [];
	readonly sharedTexts: string[] = [];
	private readonly cachedFiles = new Map<string, FileContent>();

	async writeCacheFile(file: FileContent): Promise<CachedFile> {
		if (this.outcome === "writeFailure")
			throw new Error(`Cannot write ${file.name}: outcome is writeFailure`);
		const uri = `cache:${file.name}`;
		this.cachedFiles.set(uri, file);
		return { uri, name: file.name, mimeType: file.mimeType };
	}

	async shareFile({ uri }: CachedFile): Promise<void> {
		const file = this.cachedFiles.get(uri);
		if (!file) throw new Error(`uri ${uri} is not in the cache`);
		if (await this.openShareSheet()) this.sharedFiles.push(file);
	}

	async shareText(text: string): Promise<void> {
		if (await this.openShareSheet()) this.sharedTexts.push(text);
	}

	deleteCachedFiles(): void {
		this.cachedFiles.clear();
	}

	/** Resolves to false on a cancel. */
	private async openShareSheet(): Promise<boolean> {
		if (this.outcome === "shareFailure") throw new Error("Cannot share: outcome is shareFailure");
		if (this.outcome === "neverSettles") await new Promise(() => {});
		return this.outcome === "done";
	}
}
