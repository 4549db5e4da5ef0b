import { useState } from "react";
import { formatValueExcerpt } from "@/components/codeDisplay";
import { CardList } from "@/components/ui/Card";
import type { ChoiceOption } from "@/components/ui/choice";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { RadioList } from "@/components/ui/RadioList";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchItem } from "@/components/ui/Switch";
import { type ColumnMapping, getColumnPreviews, type ListTable } from "@/domain/list-import";

/** `noneLabel` is the choice of no column, which the code does not have. */
const MAPPING_FIELDS = [
	{ key: "codeIndex", label: "Code", noneLabel: null },
	{ key: "quantityIndex", label: "Quantity", noneLabel: "None: 1 for each line" },
	{ key: "descriptionIndex", label: "Description", noneLabel: "None" },
] as const;

type MappingField = (typeof MAPPING_FIELDS)[number];

type ColumnMappingSectionProps = {
	table: ListTable;
	mapping: ColumnMapping;
	onChange: (mapping: ColumnMapping) => void;
};

export function ColumnMappingSection({ table, mapping, onChange }: ColumnMappingSectionProps) {
	const [openField, setOpenField] = useState<MappingField | null>(null);
	const columnOptions = getColumnPreviews(table, mapping.hasHeader).map(
		({ index, title, sampleCells }) => ({
			value: index,
			label: formatValueExcerpt(title),
			description: formatValueExcerpt(sampleCells.filter(Boolean).join(" · ")),
		}),
	);

	function getOptions({ noneLabel }: MappingField): ChoiceOption<number | null>[] {
		return noneLabel === null
			? columnOptions
			: [...columnOptions, { value: null, label: noneLabel }];
	}

	function formatSelection(field: MappingField): string {
		const option = columnOptions.find(({ value }) => value === mapping[field.key]);
		return option ? `From “${option.label}”` : (field.noneLabel ?? "");
	}

	return (
		<Section label="Columns">
			<CardList>
				{MAPPING_FIELDS.map((field) => (
					<ListItem
						key={field.key}
						title={field.label}
						description={formatSelection(field)}
						maxLineCount={1}
						trailing={<Icon name="chevronDown" size={18} />}
						onPress={() => setOpenField(field)}
					/>
				))}
				<SwitchItem
					title="First row has titles"
					isOn={mapping.hasHeader}
					onChange={(hasHeader) => onChange({ ...mapping, hasHeader })}
				/>
			</CardList>
			{openField && (
				<Sheet title={`${openField.label} column`} onClose={() => setOpenField(null)}>
					<RadioList
						label={`${openField.label} column`}
						options={getOptions(openField)}
						value={mapping[openField.key]}
						onChange={(columnIndex) => {
							onChange({ ...mapping, [openField.key]: columnIndex });
							setOpenField(null);
						}}
					/>
				</Sheet>
			)}
		</Section>
	);
}
