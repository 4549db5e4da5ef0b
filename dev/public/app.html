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
			#root:empty::before { content: "Bundling the app…"; margin: auto; font: 15px system-ui; color: #66666d; }
			* { scrollbar-width: none; }
		/* A covered screen keeps its size on a phone. With a size of zero, FlashList renders every row. */
[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
</style>
	</head>
	<body>
		<div id="root"></div>
		<script src="/dev/index.bundle?platform=web&dev=true&lazy=false&transform.reactCompiler=true" defer></script>
	</body>
</html>
