import { useColors } from "@/theme/ThemeContext";
import { CardList } from "./Card";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { ListItem } from "./ListItem";
import { Sheet, type SheetProps } from "./Sheet";

export type MenuItem = {
	label: string;
	description?: string;
	icon: IconName;
	isDestructive?: boolean;
	onPress: () => void;
};

/** `false` entries of `items` are skipped. The sheet closes before an item's action runs. */
type MenuSheetProps = Omit<SheetProps, "children"> & { items: (MenuItem | false)[] };

export function MenuSheet({ title, onClose, items }: MenuSheetProps) {
	const colors = useColors();
	return (
		<Sheet title={title} onClose={onClose}>
			<CardList>
				{items
					.filter((item) => item !== false)
					.map((item) => {
						const color = item.isDestructive ? "danger" : "textPrimary";
						return (
							<ListItem
								key={item.label}
								title={item.label}
								titleColor={color}
								description={item.description}
								leading={<Icon name={item.icon} color={colors[color]} />}
								onPress={() => {
									onClose();
									item.onPress();
								}}
							/>
						);
					})}
			</CardList>
		</Sheet>
	);
}
