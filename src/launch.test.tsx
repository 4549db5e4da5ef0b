import { renderApp } from "@dev/testing/renderApp";

it("loads no export, import or backup library at launch", async () => {
	await renderApp();
	const modulePaths = Object.keys(require.cache);
	const heavyPattern =
		/node_modules\/(xlsx|zod|papaparse|chardet|read-excel-file|fflate|date-fns\/format\.)/;
	expect(modulePaths).toContainEqual(expect.stringContaining("SessionsScreen"));
	expect(modulePaths.filter((path) => heavyPattern.test(path))).toEqual([]);
});
