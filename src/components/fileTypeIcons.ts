import type { FileType } from "@/domain/export/template";
import type { IconName } from "./ui/icons";

export const FILE_TYPE_ICONS: Record<FileType, IconName> = {
	xlsx: "fileSpreadsheet",
	csv: "table",
	json: "fileJson",
	txt: "fileText",
};
