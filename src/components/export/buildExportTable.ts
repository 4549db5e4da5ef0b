import {
	type CheckEntry,
	type CheckFilter,
	filterReport,
} from "@/domain/expected-list/checkReport";
import {
	createCheckReportTable,
	createSessionTable,
	type ExportTable,
} from "@/domain/export/table";
import type { ExportTemplate } from "@/domain/export/template";
import type { ScanRow } from "@/domain/sessions/session";

type ExportSource = {
	sessionName: string;
	rows: readonly ScanRow[];
	report: readonly CheckEntry[] | undefined;
	/** If defined, the table holds the filtered report instead of the rows. */
	reportFilter: CheckFilter | undefined;
	template: ExportTemplate;
};

export function buildExportTable({
	sessionName,
	rows,
	report,
	reportFilter,
	template,
}: ExportSource): ExportTable {
	if (!report || !reportFilter) return createSessionTable({ sessionName, rows, template });
	return createCheckReportTable({
		sessionName,
		entries: filterReport(report, reportFilter),
		template,
	});
}
