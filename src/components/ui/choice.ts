export type ChoiceOption<T> = { value: T; label: string; description?: string };

/** The props of every single-choice control. `label` is the accessible name of the group. */
export type ChoiceProps<T> = {
	label: string;
	options: readonly ChoiceOption<T>[];
	value: T;
	onChange: (value: T) => void;
};

export function createOptions<T extends string>(
	values: readonly T[],
	labels: Record<T, string>,
): ChoiceOption<T>[] {
	return values.map((value) => ({ value, label: labels[value] }));
}
