import { ROW_SYMBOLOGIES, type RowSymbology, SYMBOLOGY_LABELS } from "@/domain/codes/symbology";
import { ChipGroup } from "./ui/ChipGroup";
import { createOptions } from "./ui/choice";
import { Section } from "./ui/Section";

const OPTIONS = createOptions(ROW_SYMBOLOGIES, SYMBOLOGY_LABELS);

export function SymbologyChips(props: {
	value: RowSymbology;
	onChange: (symbology: RowSymbology) => void;
}) {
	return (
		<Section label="Code type">
			<ChipGroup label="Code type" options={OPTIONS} {...props} />
		</Section>
	);
}
