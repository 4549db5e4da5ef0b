import { StyleSheet, View } from "react-native";
import { FILE_TYPE_ICONS } from "@/components/fileTypeIcons";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListItem } from "@/components/ui/ListItem";
import { Touchable } from "@/components/ui/Touchable";
import { type ExportTemplate, FILE_TYPE_LABELS } from "@/domain/export/template";
import { MIN_TOUCH_SIZE } from "@/theme/layout";

type TemplateItemProps = { template: ExportTemplate; onPress: () => void; onOpenMenu: () => void };

export function TemplateItem({ template, onPress, onOpenMenu }: TemplateItemProps) {
	const { name, fileType, columns, builtIn } = template;
	const titles = columns
		.filter(({ enabled }) => enabled)
		.map(({ title }) => title)
		.join(", ");
	return (
		<View style={styles.row}>
			<View style={styles.item}>
				<ListItem
					title={name}
					description={builtIn ? titles : `${FILE_TYPE_LABELS[fileType]} · ${titles}`}
					maxLineCount={2}
					leading={
						<IconTile icon={FILE_TYPE_ICONS[fileType]} tone={builtIn ? "neutral" : "accent"} />
					}
					onPress={onPress}
				/>
			</View>
			<Touchable aria-label={`Actions for ${name}`} onPress={onOpenMenu} style={styles.menuButton}>
				<Icon name="menu" />
			</Touchable>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	item: { flex: 1 },
	menuButton: { width: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
