import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CheckFilter } from "@/domain/expected-list/checkReport";
import type { ExportTemplate } from "@/domain/export/template";
import type { RowReference } from "@/domain/sessions/RowTable";

export type TabParamList = { Sessions: undefined; Templates: undefined; Settings: undefined };

export type StackParamList = {
	Tabs: undefined;
	/** With `isNew`, going back discards the session if it has no rows. */
	Scanner: { sessionId: string; isNew?: boolean };
	SessionDetail: { sessionId: string };
	ManualEntry: { sessionId: string; initialValue?: string };
	RowEditor: { sessionId: string; row: RowReference };
	QuantityEntry: { sessionId: string; row: RowReference };
	/** Without `sessionId`, accepting a list creates a session. */
	ExpectedList: { sessionId?: string };
	Combine: { sessionIds: string[] };
	/** With `reportFilter`, the check report is exported instead of the rows. */
	Export: { sessionId: string; reportFilter?: CheckFilter };
	/** `template` is the initial state of the form; its id may be new. */
	TemplateEditor: { template: ExportTemplate };
	/** Without `sessionIds`, the backup holds all sessions and templates. */
	Backup: { sessionIds?: string[] };
};

/** The routes that leave the screen under them visible. */
export const FORM_SHEET_ROUTES: readonly string[] = [
	"ManualEntry",
	"RowEditor",
	"QuantityEntry",
] satisfies (keyof StackParamList)[];

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
	StackParamList,
	Name
>;

declare global {
	namespace ReactNavigation {
		interface RootParamList extends StackParamList {}
	}
}
