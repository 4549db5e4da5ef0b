<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Tallymark preview</title>
		<link rel="icon" href="data:," />
		<style>
			:root { color-scheme: light dark; font: 14px / 1.45 system-ui, sans-serif; }
			body { display: flex; flex-wrap: wrap; gap: 40px; align-items: center; justify-content: center; min-height: 100vh; margin: 0; background: light-dark(#dadad6, #101113); }
			iframe { width: 390px; max-width: 100vw; height: min(844px, 100vh - 24px); border: 0; border-radius: 28px; background: light-dark(#f6f6f4, #1c1d1f); box-shadow: 0 20px 60px #0003; }
			aside { display: grid; gap: 16px; width: 250px; }
			h1, p { margin: 0; }
			h1 { font-size: 20px; }
			label { display: grid; gap: 4px; font-weight: 600; }
			select { padding: 8px; border-radius: 8px; font: inherit; font-weight: 400; }
		</style>
	</head>
	<body>
		<iframe title="Tallymark"  allow="camera; clipboard-read; clipboard-write"></iframe>
		<aside>
			<h1>Dev panel</h1>
			<p>The app runs here on stand-ins for the phone. Shared files download.</p>
			<label>
				Scene
				<select name="scene">
					<option value="shelf">Shelf (panning)</option>
					<option value="sheet">Sheet of 8 QR codes</option>
					<option value="symbologies">All symbologies</option>
					<option value="webcam">Real webcam</option>
					<option value="still">Five labels, held still</option>
					<option value="partial-sheet">3 of the 8 QR codes</option>
					<option value="identical">Six identical labels</option>
					<option value="dense">30 labels</option>
					<option value="oversized">A value over the limit</option>
					<option value="empty">Nothing in view</option>
				</select>
			</label>
			<label>
				Fault
				<select name="fault">
					<option value="">None</option>
					<option value="permission-not-asked">Permission not asked</option>
					<option value="permission-denied">Permission denied</option>
					<option value="camera-slow">Camera still starting</option>
					<option value="camera-error">Camera error</option>
					<option value="storage-full">Storage full</option>
					<option value="share-cancelled">Share cancelled</option>
				</select>
			</label>
			<label>
				Replace all data with
				<select name="sample">
					<option value="">Choose…</option>
					<option value="none">Nothing</option>
					<option value="day">A day’s sessions</option>
					<option value="large">20,000 rows and 500 sessions</option>
					<option value="almost-full">19,998 rows</option>
					<option value="damaged">Damaged values</option>
				</select>
			</label>
		</aside>
		<script type="module">
			const frame = document.querySelector("iframe");
			const appUrl = `app.html${location.search}`;
			frame.src = `${appUrl}#`;
			const appWindow = frame.contentWindow;
			const [scene, fault, sample] = document.querySelectorAll("select");
			document.addEventListener("change", () => {
				if (sample.value) fault.value = "";
				const options = { scene: scene.value, fault: fault.value, sample: sample.value };
				appWindow.location.replace(`${appUrl}#${new URLSearchParams(options)}`);
				if (sample.value) appWindow.location.reload();
				// The app reads the permission and retries failed writes on a return to the foreground.
				else appWindow.document.dispatchEvent(new Event("visibilitychange"));
				sample.value = "";
			});
		</script>
	</body>
</html>
