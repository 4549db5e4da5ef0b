import type { DuplicateRule } from "@/domain/settings";
import type { ChoiceOption } from "./ui/choice";
import { RadioList } from "./ui/RadioList";

export const DUPLICATE_RULE_TITLE = "When a code repeats";

const OPTIONS: ChoiceOption<DuplicateRule>[] = [
	{ value: "count", label: "Count it", description: "Adds 1 to its quantity" },
	{ value: "ignore", label: "Ignore it", description: "Each code is listed once" },
	{ value: "newRow", label: "Add a new row", description: "Every scan gets its own row" },
];

export function DuplicateRuleList(props: {
	value: DuplicateRule;
	onChange: (rule: DuplicateRule) => void;
}) {
	return <RadioList label={DUPLICATE_RULE_TITLE} options={OPTIONS} {...props} />;
}
