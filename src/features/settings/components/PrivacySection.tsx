import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useServices } from "@/components/AppContext";
import { CardList } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

export function PrivacySection() {
	const navigation = useNavigation();
	const { appVersion } = useServices();
	return (
		<Section label="Your data">
			<CardList>
				<ListItem
					title="Stays on this phone"
					description="Codes are read on the phone, and pictures are never saved. There is no account and no internet use. Sessions are left out of cloud backups and phone-to-phone transfers, so use a backup file to move to a new phone."
					leading={<IconTile icon="shield" tone="success" />}
				/>
				<ListItem
					title="Backup and transfer"
					description="Share or import a backup file"
					leading={<IconTile icon="archive" />}
					trailing={<Icon name="chevronRight" size={18} />}
					onPress={() => navigation.navigate("Backup", {})}
				/>
			</CardList>
			<Text variant="label" isCentered style={styles.version}>{`Tallymark ${appVersion}`}</Text>
		</Section>
	);
}

const styles = StyleSheet.create({ version: { marginTop: 14 } });
