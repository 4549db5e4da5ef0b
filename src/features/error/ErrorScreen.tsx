import { ScrollView } from "react-native";
import { getUserMessage } from "@/components/messages";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SCREEN_MARGIN } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";

export function ErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
	const styles = useStyles(themedStyles);
	return (
		<ScrollView style={styles.screen} contentContainerStyle={styles.content}>
			<EmptyState
				image="exclamation"
				tone="warning"
				title="Something went wrong"
				message={getUserMessage(error, "Your saved sessions are still on this phone.")}
				action={<Button label="Try again" onPress={onRetry} />}
			/>
		</ScrollView>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	content: { flexGrow: 1, padding: SCREEN_MARGIN },
}));
