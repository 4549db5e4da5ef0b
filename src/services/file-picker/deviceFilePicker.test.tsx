import { type Directory, File } from "expo-file-system";
import { deviceFilePicker } from "./deviceFilePicker";

jest.mock("expo-crypto", () => ({ randomUUID: () => "directory-id" }));

/** Makes the picker return an Android document, whose display name is "Delivery.csv". */
function mockPickedFile(overrides: Partial<File> = {}) {
	const file = {
		uri: "content://downloads/document/msf%3A1042",
		name: "msf:1042",
		size: 2,
		bytes: jest.fn(async () => Uint8Array.of(65, 10)),
		copy: jest.fn((directory: Directory) => new File(directory, "Delivery.csv").write("A\n")),
		...overrides,
	};
	jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: file } as never);
	return file;
}

it("resolves to null on a cancel", async () => {
	jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: true, result: null } as never);

	expect(await deviceFilePicker.pickFile()).toBeNull();
});

it("reports the name and length of an iOS file without reading it", async () => {
	const file = mockPickedFile({ uri: "file:///tmp/List.csv", name: "List.csv" });

	expect(await deviceFilePicker.pickFile()).toMatchObject({ name: "List.csv", byteLength: 2 });
	expect(file.bytes).not.toHaveBeenCalled();
});

it("reads the bytes on demand", async () => {
	mockPickedFile();

	const pickedFile = await deviceFilePicker.pickFile();

	expect(await pickedFile?.readBytes()).toEqual(Uint8Array.of(65, 10));
});

it("reports the display name of an Android document", async () => {
	mockPickedFile();

	expect(await deviceFilePicker.pickFile()).toMatchObject({ name: "Delivery.csv" });
});

it("does not copy an oversized Android document", async () => {
	const file = mockPickedFile({ size: 2 ** 30 });

	await deviceFilePicker.pickFile();

	expect(file.copy).not.toHaveBeenCalled();
});

it("falls back to the URI segment when the copy fails", async () => {
	mockPickedFile({ copy: () => Promise.reject(new Error("disk full")) });

	expect(await deviceFilePicker.pickFile()).toMatchObject({ name: "msf:1042" });
});
