<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>Tallymark</title>
		<link rel="icon" href="data:," />
		<style>
			html, body, #root { height: 100%; margin: 0; overflow: hidden; }
			#root { display: flex; }
			#root:empty::before { content: "Bundling the app…"; margin: auto; font: 15px system-ui; color: #888; }
			* { scrollbar-width: none; }
			/* A covered screen keeps its size on a phone. At a size of zero, FlashList renders every row. */
			:is([aria-hidden="true"], [hidden])[style*="display: none"] {
				/* biome-ignore lint/complexity/noImportantStyles: it overrides an inline style. */
				display: flex !important;
				visibility: hidden;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
		<script>
			// `?release` loads the bundle without development checks, as the browser tests do.
			const isDevelopment = !new URLSearchParams(location.search).has("release");
			const src = `/dev/index.bundle?platform=web&dev=${isDevelopment}&lazy=false&transform.reactCompiler=true`;
			document.body.append(Object.assign(document.createElement("script"), { src }));
		</script>
	</body>
</html>
