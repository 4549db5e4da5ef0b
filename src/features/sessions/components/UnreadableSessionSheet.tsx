import { useNavigation } from "@react-navigation/native";
import { useStores } from "@/components/AppContext";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";

export function UnreadableSessionSheet({
	sessionId,
	onClose,
}: {
	sessionId: string;
	onClose: () => void;
}) {
	const navigation = useNavigation();
	const { sessions } = useStores();
	return (
		<ConfirmationSheet
			title="This session can’t be read"
			message="Its name and dates are damaged, but its rows may be intact. Recover them into a new session. The damaged one stays until you delete it."
			actions={[
				{
					label: "Recover rows",
					onPress: () =>
						navigation.navigate("SessionDetail", { sessionId: sessions.recoverSession(sessionId) }),
				},
				{
					label: "Delete for good",
					variant: "danger",
					onPress: () => sessions.deleteSessions([sessionId]),
				},
			]}
			onClose={onClose}
		/>
	);
}
