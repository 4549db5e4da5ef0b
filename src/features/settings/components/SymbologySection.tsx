import { useSettings, useStores } from "@/components/AppContext";
import { getSymbologyIcon } from "@/components/codeDisplay";
import { CardList } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { SwitchItem } from "@/components/ui/Switch";
import { TextButton } from "@/components/ui/TextButton";
import { SYMBOLOGIES, SYMBOLOGY_LABELS } from "@/domain/codes/symbology";

export function SymbologySection() {
	const { settings } = useStores();
	const enabledSymbologies = useSettings((state) => state.enabledSymbologies);
	const enableAll = () => settings.updateSettings({ enabledSymbologies: [...SYMBOLOGIES] });
	return (
		<Section
			label={`Code types · ${enabledSymbologies.length} of ${SYMBOLOGIES.length} on`}
			action={
				enabledSymbologies.length < SYMBOLOGIES.length && (
					<TextButton label="Turn all on" onPress={enableAll} />
				)
			}
		>
			<CardList>
				{SYMBOLOGIES.map((symbology) => {
					const isOn = enabledSymbologies.includes(symbology);
					const isLocked = isOn && enabledSymbologies.length === 1;
					return (
						<SwitchItem
							key={symbology}
							title={SYMBOLOGY_LABELS[symbology]}
							description={isLocked ? "One type must stay on" : undefined}
							icon={isLocked ? "lock" : getSymbologyIcon(symbology)}
							isOn={isOn}
							isDisabled={isLocked}
							onChange={(isEnabled) => settings.setSymbologyEnabled(symbology, isEnabled)}
						/>
					);
				})}
			</CardList>
		</Section>
	);
}
