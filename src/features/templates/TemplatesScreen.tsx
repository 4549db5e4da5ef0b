import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useServices, useStores } from "@/components/AppContext";
import { Screen } from "@/components/Screen";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/Card";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Notice } from "@/components/ui/Notice";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { Section } from "@/components/ui/Section";
import { BUILT_IN_TEMPLATES, CSV_TEMPLATE, type ExportTemplate } from "@/domain/export/template";
import { appendNameSuffix } from "@/domain/sessions/sessionName";
import { formatCount } from "@/domain/text";
import { SCROLL_CONTENT } from "@/theme/layout";
import { TemplateItem } from "./TemplateItem";

type OpenSheet = { type: "menu" | "delete"; template: ExportTemplate };

export function TemplatesScreen() {
	const navigation = useNavigation();
	const { createId } = useServices();
	const store = useStores().templates;
	const templates = useStore(store.state, (state) => state.templates);
	const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
	const closeSheet = () => setOpenSheet(null);
	const unreadableCount = store.unreadableTemplateIds.length;

	const editTemplate = (template: ExportTemplate) =>
		navigation.navigate("TemplateEditor", { template });
	const editCopy = (template: ExportTemplate, name: string) =>
		editTemplate({ ...template, id: createId(), name, builtIn: false });
	const duplicateTemplate = (template: ExportTemplate) =>
		editCopy(template, appendNameSuffix(template.name, " copy"));
	const createButton = (
		<Button label="Create template" icon="plus" onPress={() => editCopy(CSV_TEMPLATE, "")} />
	);

	function renderTemplate(template: ExportTemplate) {
		const openMenu = () => setOpenSheet({ type: "menu", template });
		return (
			<TemplateItem
				key={template.id}
				template={template}
				onPress={template.builtIn ? openMenu : () => editTemplate(template)}
				onOpenMenu={openMenu}
			/>
		);
	}

	return (
		<Screen footer={templates.length > 0 && createButton}>
			<ScrollView contentContainerStyle={SCROLL_CONTENT}>
				<ScreenTitle title="Templates" summary="Your own export formats" />
				{unreadableCount > 0 && (
					<Notice
						message={`${formatCount(unreadableCount, "saved template")} couldn’t be read.`}
						style={styles.notice}
					/>
				)}
				{templates.length === 0 ? (
					<EmptyState
						image="table"
						title="No templates yet"
						message="Choose the columns, titles and separator that your other system expects."
						action={createButton}
					/>
				) : (
					<Section label="Yours">
						<CardList>{templates.map(renderTemplate)}</CardList>
					</Section>
				)}
				<Section label="Built in">
					<CardList>{BUILT_IN_TEMPLATES.map(renderTemplate)}</CardList>
				</Section>
			</ScrollView>
			{openSheet?.type === "menu" && (
				<MenuSheet
					title={openSheet.template.name}
					onClose={closeSheet}
					items={[
						!openSheet.template.builtIn && {
							label: "Edit",
							icon: "pencil",
							onPress: () => editTemplate(openSheet.template),
						},
						{
							label: "Duplicate",
							description: openSheet.template.builtIn
								? "Built-in templates stay as they are. Edit a copy."
								: undefined,
							icon: "copy",
							onPress: () => duplicateTemplate(openSheet.template),
						},
						!openSheet.template.builtIn && {
							label: "Delete",
							icon: "trash",
							isDestructive: true,
							onPress: () => setOpenSheet({ ...openSheet, type: "delete" }),
						},
					]}
				/>
			)}
			{openSheet?.type === "delete" && (
				<ConfirmationSheet
					title={`Delete “${openSheet.template.name}”?`}
					message="Your sessions and the files you already shared are not affected."
					actions={[
						{
							label: "Delete template",
							variant: "danger",
							onPress: () => store.deleteTemplate(openSheet.template.id),
						},
					]}
					onClose={closeSheet}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ notice: { marginTop: 14 } });
