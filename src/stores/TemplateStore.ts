import sortBy from "lodash/sortBy";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
	BUILT_IN_TEMPLATES,
	type ExportTemplate,
	isExportTemplate,
} from "@/domain/export/template";
import type { Persistence } from "./persistence/Persistence";
import { parseKey, storageKeys } from "./persistence/storageKeys";

/** `templates` holds the user's templates, sorted by name. */
export type TemplateState = { templates: ExportTemplate[] };

function sortTemplates(templates: ExportTemplate[]): ExportTemplate[] {
	return sortBy(templates, [(template) => template.name.toLowerCase(), "id"]);
}

export class TemplateStore {
	readonly state: StoreApi<TemplateState>;
	readonly unreadableTemplateIds: readonly string[];
	private readonly persistence: Persistence;

	constructor(persistence: Persistence) {
		const templates: ExportTemplate[] = [];
		const unreadableTemplateIds: string[] = [];
		for (const { key, kind, id } of persistence.getAllKeys().map(parseKey)) {
			if (kind !== "template") continue;
			const template = persistence.readValue(key, isExportTemplate).value;
			if (template) templates.push(template);
			else unreadableTemplateIds.push(id);
		}
		this.persistence = persistence;
		this.state = createStore(() => ({ templates: sortTemplates(templates) }));
		this.unreadableTemplateIds = unreadableTemplateIds;
	}

	/** Finds a built-in or user template. */
	findTemplate(templateId: string | null): ExportTemplate | undefined {
		const allTemplates = [...BUILT_IN_TEMPLATES, ...this.state.getState().templates];
		return allTemplates.find(({ id }) => id === templateId);
	}

	/** Creates `template`, or replaces the one with its id. */
	saveTemplate(template: ExportTemplate): void {
		this.state.setState({
			templates: sortTemplates([...this.getOtherTemplates(template.id), template]),
		});
		const key = storageKeys.getTemplateKey(template.id);
		this.persistence.saveWrites(key, [{ key, getValue: () => template }]);
	}

	deleteTemplate(templateId: string): void {
		this.state.setState({ templates: this.getOtherTemplates(templateId) });
		const key = storageKeys.getTemplateKey(templateId);
		this.persistence.removeGroup(key, [key]);
	}

	private getOtherTemplates(templateId: string): ExportTemplate[] {
		return this.state.getState().templates.filter(({ id }) => id !== templateId);
	}
}
