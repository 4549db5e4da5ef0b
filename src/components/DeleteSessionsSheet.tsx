import sumBy from "lodash/sumBy";
import type { SessionSummary } from "@/domain/sessions/session";
import { formatCount } from "@/domain/text";
import { ConfirmationSheet } from "./ui/ConfirmationSheet";

type DeleteSessionsSheetProps = {
	summaries: readonly SessionSummary[];
	onConfirm: () => void;
	onClose: () => void;
};

export function DeleteSessionsSheet({ summaries, onConfirm, onClose }: DeleteSessionsSheetProps) {
	const sessionCountText = formatCount(summaries.length, "session");
	return (
		<ConfirmationSheet
			title={`Delete ${summaries.length === 1 ? `“${summaries[0]?.name}”` : sessionCountText}?`}
			message={`${formatCount(sumBy(summaries, "rowCount"), "row")} will be removed from this phone. This can’t be undone.`}
			actions={[{ label: `Delete ${sessionCountText}`, variant: "danger", onPress: onConfirm }]}
			onClose={onClose}
		/>
	);
}
