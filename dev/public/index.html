<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>Handful</title>
		<link rel="icon" href="data:," />
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
				overflow: hidden;
				background: #000;
			}

			#root {
				display: flex;
			}

			/* A phone draws no scroll bar tracks. */
			* {
				scrollbar-width: none;
			}

			/* A swipe on a row leaves vertical scrolling to the list, as it does on a phone. */
			[data-testid='swipe-row'] {
				touch-action: pan-y !important;
			}

			/* A phone draws no focus ring around an input. */
			input:not(.panel *),
			textarea:not(.panel *) {
				outline: none;
			}

			/* A multiline input grows with its text, as it does on a phone. */
			textarea:not(.panel *) {
				field-sizing: content;
			}

			/* env(safe-area-inset-*) is zero in an iframe. These rules give the element that reads it a phone's values. */
			.framed [style*='safe-area-inset-top'] {
				padding-top: 47px !important;
				padding-bottom: 34px !important;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
