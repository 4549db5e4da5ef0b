import { IconButton } from "@/components/ui/IconButton";
import { useBackHandler } from "@/components/ui/useBackHandler";

/** The header of a later step, whose back actions return to the first step. */
export function StepHeader({ onBack }: { onBack: () => void }) {
	useBackHandler(true, onBack);
	return <IconButton icon="arrowLeft" label="Back" onPress={onBack} />;
}
