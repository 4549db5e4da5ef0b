import { FlashList } from "@shopify/flash-list";
import { Screen } from "@/components/Screen";
import { SessionItem } from "@/components/SessionItem";
import { CardSegment } from "@/components/ui/Card";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { Section } from "@/components/ui/Section";
import type { SessionSummary } from "@/domain/sessions/session";
import { SCROLL_CONTENT } from "@/theme/layout";
import { StepHeader } from "./StepHeader";

type SessionStepProps = {
	summaries: SessionSummary[];
	onSelect: (summary: SessionSummary) => void;
	onBack: () => void;
};

export function SessionStep({ summaries, onSelect, onBack }: SessionStepProps) {
	return (
		<Screen header={<StepHeader onBack={onBack} />}>
			<FlashList
				data={summaries}
				keyExtractor={({ id }) => id}
				contentContainerStyle={SCROLL_CONTENT}
				ListHeaderComponent={
					<>
						<ScreenTitle title="Which session?" />
						<Section label="Its rows become the list" />
					</>
				}
				renderItem={({ item, index }) => (
					<CardSegment isFirst={index === 0} isLast={index === summaries.length - 1}>
						<SessionItem summary={item} onPress={() => onSelect(item)} />
					</CardSegment>
				)}
			/>
		</Screen>
	);
}
