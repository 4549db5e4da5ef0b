import { ScrollView, StyleSheet } from "react-native";
import { useSettings, useStores } from "@/components/AppContext";
import { DUPLICATE_RULE_TITLE, DuplicateRuleList } from "@/components/DuplicateRuleList";
import { Screen } from "@/components/Screen";
import { CardList } from "@/components/ui/Card";
import { createOptions } from "@/components/ui/choice";
import { Notice } from "@/components/ui/Notice";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchItem } from "@/components/ui/Switch";
import { SCAN_MODE_LABELS, SCAN_MODES, THEME_PREFERENCES } from "@/domain/settings";
import { SCROLL_CONTENT } from "@/theme/layout";
import { PrivacySection } from "./components/PrivacySection";
import { SymbologySection } from "./components/SymbologySection";

const MODE_OPTIONS = createOptions(SCAN_MODES, SCAN_MODE_LABELS);
const THEME_OPTIONS = createOptions(THEME_PREFERENCES, {
	system: "System",
	light: "Light",
	dark: "Dark",
});

export function SettingsScreen() {
	const store = useStores().settings;
	const settings = useSettings((state) => state);
	return (
		<Screen>
			<ScrollView contentContainerStyle={SCROLL_CONTENT}>
				<ScreenTitle title="Settings" />
				{store.wasDamaged && (
					<Notice
						message="Your saved settings couldn’t be read, so they were reset. Check them before you scan."
						style={styles.notice}
					/>
				)}
				<Section label={DUPLICATE_RULE_TITLE}>
					<DuplicateRuleList
						value={settings.duplicateRule}
						onChange={(duplicateRule) => store.updateSettings({ duplicateRule })}
					/>
					<CardList>
						<SwitchItem
							title="Count identical labels"
							description={
								settings.duplicateRule === "count"
									? "In Multi-capture, six labels with the same code add a quantity of six"
									: "Applies to Multi-capture when repeats are counted"
							}
							isOn={settings.countIdenticalLabels}
							onChange={(countIdenticalLabels) => store.updateSettings({ countIdenticalLabels })}
						/>
					</CardList>
				</Section>
				<Section label="Default scan mode">
					<SegmentedControl
						label="Default scan mode"
						options={MODE_OPTIONS}
						value={settings.defaultMode}
						onChange={(defaultMode) => store.updateSettings({ defaultMode })}
					/>
				</Section>
				<Section label="Feedback">
					<CardList>
						<SwitchItem
							title="Haptics"
							icon="vibrate"
							isOn={settings.haptics}
							onChange={(haptics) => store.updateSettings({ haptics })}
						/>
						<SwitchItem
							title="Sound"
							icon="volume"
							isOn={settings.sound}
							onChange={(sound) => store.updateSettings({ sound })}
						/>
					</CardList>
				</Section>
				<Section label="Theme">
					<SegmentedControl
						label="Theme"
						options={THEME_OPTIONS}
						value={settings.theme}
						onChange={(theme) => store.updateSettings({ theme })}
					/>
				</Section>
				<SymbologySection />
				<PrivacySection />
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ notice: { marginTop: 14 } });
