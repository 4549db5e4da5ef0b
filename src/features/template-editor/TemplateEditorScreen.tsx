import isEqual from "lodash/isEqual";
import { useState } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";
import { useStores } from "@/components/AppContext";
import { Screen } from "@/components/Screen";
import { Button } from "@/components/ui/Button";
import { createOptions } from "@/components/ui/choice";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useShowToast } from "@/components/ui/Toast";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import {
	type ExportTemplate,
	FILE_TYPE_LABELS,
	FILE_TYPES,
	type TemplateColumn,
} from "@/domain/export/template";
import { findOutputError, validateTemplate } from "@/domain/export/validateTemplate";
import type { ScreenProps } from "@/navigation/routes";
import { SCROLL_CONTENT } from "@/theme/layout";
import { ColumnItem } from "./components/ColumnItem";
import { FormatOptions } from "./components/FormatOptions";
import { LIVE_PREVIEW_HEIGHT, LivePreview } from "./components/LivePreview";

const FILE_TYPE_OPTIONS = createOptions(FILE_TYPES, FILE_TYPE_LABELS);
const DRAG_APPEARANCE = { opacity: 1 };

function renderScrollView(props: ScrollViewProps) {
	return <KeyboardAwareScrollView {...props} bottomOffset={LIVE_PREVIEW_HEIGHT + 16} />;
}

export function TemplateEditorScreen({ route, navigation }: ScreenProps<"TemplateEditor">) {
	const { templates } = useStores();
	const showToast = useShowToast();
	const [template, setTemplate] = useState(route.params.template);
	const [isNew] = useState(() => !templates.findTemplate(template.id));
	const [showsNameError, setShowsNameError] = useState(false);
	const { discardSheet, closeScreen } = useDiscardGuard(!isEqual(template, route.params.template));
	const errors = validateTemplate(template);
	const outputError = findOutputError(errors);

	const updateTemplate = (changes: Partial<ExportTemplate>) =>
		setTemplate((current) => ({ ...current, ...changes }));
	const moveColumn = (from: number, to: number) =>
		updateTemplate({ columns: reorderItems(template.columns, from, to) });
	const updateColumn = (column: TemplateColumn) =>
		updateTemplate({
			columns: template.columns.map((other) => (other.key === column.key ? column : other)),
		});

	function saveTemplate() {
		const error = errors.name ?? outputError;
		if (error !== undefined) {
			setShowsNameError(true);
			// The field with the error may be scrolled out of view.
			showToast(`Not saved. ${error}`, "danger");
			return;
		}
		templates.saveTemplate({ ...template, name: template.name.trim() });
		closeScreen();
	}

	const header = (
		<>
			<IconButton icon="close" label="Close" onPress={navigation.goBack} />
			<Text role="heading" variant="item" isCentered numberOfLines={1} style={styles.fill}>
				{isNew ? "New template" : "Edit template"}
			</Text>
			<Button label="Save" size="pill" onPress={saveTemplate} />
		</>
	);

	const listHeader = (
		<View>
			<Section label="Name">
				<TextField
					label="Template name"
					placeholder="For example, ERP import"
					value={template.name}
					error={showsNameError ? errors.name : undefined}
					onChangeText={(name) => updateTemplate({ name })}
					returnKeyType="done"
				/>
				<SegmentedControl
					label="File type"
					options={FILE_TYPE_OPTIONS}
					value={template.fileType}
					onChange={(fileType) => updateTemplate({ fileType })}
				/>
			</Section>
			<Section label="Columns · drag to reorder">
				{errors.columns !== undefined && (
					<View style={styles.columnsError}>
						<FieldMessage message={errors.columns} />
					</View>
				)}
			</Section>
		</View>
	);

	return (
		<Screen header={header}>
			<ReorderableList
				data={template.columns}
				keyExtractor={(column) => column.key}
				renderItem={({ item, index }) => (
					<ColumnItem
						column={item}
						index={index}
						error={errors.titles[item.key]}
						onChange={updateColumn}
						onMove={(targetIndex) => moveColumn(index, targetIndex)}
					/>
				)}
				onReorder={({ from, to }) => moveColumn(from, to)}
				shouldUpdateActiveItem
				cellAnimations={DRAG_APPEARANCE}
				renderScrollComponent={renderScrollView}
				keyboardShouldPersistTaps="handled"
				style={styles.fill}
				contentContainerStyle={SCROLL_CONTENT}
				ListHeaderComponent={listHeader}
				ListFooterComponent={
					<FormatOptions template={template} errors={errors} onChange={updateTemplate} />
				}
			/>
			<LivePreview template={template} error={outputError} />
			{discardSheet}
		</Screen>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 }, columnsError: { marginBottom: 10 } });
