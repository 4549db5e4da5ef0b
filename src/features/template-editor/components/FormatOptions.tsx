import { useState } from "react";
import { View } from "react-native";
import { CardList } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchItem } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import {
	DATE_FORMAT_PRESETS,
	findDateFormatHint,
	formatDateExample,
} from "@/domain/export/dateFormat";
import {
	type ExportTemplate,
	getApplicableOptions,
	SEPARATOR_PRESETS,
} from "@/domain/export/template";
import type { TemplateErrors } from "@/domain/export/validateTemplate";

const SEPARATOR_OPTIONS = [
	...SEPARATOR_PRESETS.map(({ label, separator }) => ({
		label,
		value: separator as string | null,
	})),
	{ label: "Custom", value: null },
];

const DATE_FORMAT_OPTIONS = DATE_FORMAT_PRESETS.map((value: string) => ({
	value,
	label: formatDateExample(value) ?? value,
}));

type FieldProps = { value: string; error: string | undefined; onChange: (value: string) => void };

function SeparatorSection({ value, error, onChange }: FieldProps) {
	const [isCustom, setIsCustom] = useState(
		!SEPARATOR_PRESETS.some(({ separator }) => separator === value),
	);

	function selectPreset(separator: string | null) {
		setIsCustom(separator === null);
		onChange(separator ?? "|");
	}

	return (
		<Section label="Separator">
			<SegmentedControl
				label="Separator"
				options={SEPARATOR_OPTIONS}
				value={isCustom ? null : value}
				onChange={selectPreset}
			/>
			{isCustom && (
				<TextField
					label="Custom separator"
					placeholder="One character"
					value={value}
					error={error}
					onChangeText={onChange}
					selectTextOnFocus
					isCode
				/>
			)}
		</Section>
	);
}

function DateFormatSection({ value, error, onChange }: FieldProps) {
	const hint = error === undefined && findDateFormatHint(value);
	return (
		<Section label="Date format">
			<TextField label="Date format" value={value} error={error} onChangeText={onChange} isCode />
			{error === undefined && (
				<Text variant="secondary">{`Example: ${formatDateExample(value)}`}</Text>
			)}
			{hint && <FieldMessage message={hint} tone="warning" />}
			<ChipGroup
				label="Date format presets"
				isScrollable
				options={DATE_FORMAT_OPTIONS}
				value={value}
				onChange={onChange}
			/>
		</Section>
	);
}

type FormatOptionsProps = {
	template: ExportTemplate;
	errors: TemplateErrors;
	onChange: (changes: Partial<ExportTemplate>) => void;
};

/** The options below the columns. Those that do not apply to the template are hidden. */
export function FormatOptions({ template, errors, onChange }: FormatOptionsProps) {
	const options = getApplicableOptions(template);
	return (
		<View>
			{options.separator && (
				<SeparatorSection
					value={template.separator}
					error={errors.separator}
					onChange={(separator) => onChange({ separator })}
				/>
			)}
			{options.dateFormat && (
				<DateFormatSection
					value={template.dateFormat}
					error={errors.dateFormat}
					onChange={(dateFormat) => onChange({ dateFormat })}
				/>
			)}
			{(options.includeHeader || options.escapeFormulas) && (
				<Section label="Options">
					<CardList>
						{options.includeHeader && (
							<SwitchItem
								title="Header row"
								isOn={template.includeHeader}
								onChange={(includeHeader) => onChange({ includeHeader })}
							/>
						)}
						{options.escapeFormulas && (
							<SwitchItem
								title="Keep formulas as text"
								description={
									template.fileType === "xlsx"
										? "In copied and shared text, puts ' before a value that starts with = + - or @"
										: "Puts ' before a value that starts with = + - or @. Turn off for a machine import."
								}
								isOn={template.escapeFormulas}
								onChange={(escapeFormulas) => onChange({ escapeFormulas })}
							/>
						)}
					</CardList>
				</Section>
			)}
		</View>
	);
}
