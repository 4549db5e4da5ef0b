export { buildExpectedItems } from "./buildExpectedItems";
export { type DetectedMapping, detectColumnMapping } from "./detectColumnMapping";
export {
	type ColumnMapping,
	type ColumnPreview,
	getColumnPreviews,
	type ListRow,
	type ListTable,
} from "./listTable";
export { partitionRows } from "./partitionRows";
export { type ListFile, readListFile, readListText } from "./readList";
