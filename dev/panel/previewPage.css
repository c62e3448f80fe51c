.preview-page {
	display: flex;
	flex: 1;
	gap: 32px;
	align-items: center;
	justify-content: center;
	padding: 0 24px;
	background: #25232e;
	color: #e9e7f2;
	color-scheme: dark;
	font:
		13px/1.4 system-ui,
		sans-serif;
	--phone-height: min(844px, 100vh - 40px);
}

.phone {
	position: relative;
	flex: none;
	width: 390px;
	height: var(--phone-height);
	overflow: hidden;
	border-radius: 48px;
	background: #000;
	box-shadow:
		0 0 0 6px #000,
		0 0 0 8px #4a4759;
}

.phone iframe {
	width: 100%;
	height: 100%;
	border: 0;
}

.phone-status-bar,
.phone-home-bar {
	position: absolute;
	pointer-events: none;
}

.phone-status-bar {
	top: 15px;
	left: 38px;
	font-size: 15px;
	font-weight: 600;
}

.phone-home-bar {
	bottom: 8px;
	left: 128px;
	width: 134px;
	height: 5px;
	border-radius: 3px;
	background: #fff;
}

.panel {
	flex: 0 1 640px;
	height: var(--phone-height);
	overflow-y: auto;
	scrollbar-width: thin;
}

.panel h1 {
	margin: 0;
	font-size: 20px;
}

.panel p {
	margin: 2px 0 14px;
	color: #aaa6bd;
}

.panel-sections {
	columns: 290px;
	column-gap: 10px;
}

.panel-section {
	display: flex;
	flex-wrap: wrap;
	gap: 6px;
	margin-bottom: 10px;
	padding: 12px;
	break-inside: avoid;
	border-radius: 8px;
	background: #302e3b;
}

.panel-section > :not(button) {
	width: 100%;
	margin: 0;
}

.panel h2 {
	color: #aaa6bd;
	font-size: 11px;
	letter-spacing: 0.08em;
	text-transform: uppercase;
}

.panel label {
	display: flex;
	gap: 4px 8px;
	align-items: center;
	justify-content: space-between;
	min-height: 26px;
}

.panel .panel-text-field {
	flex-direction: column;
	align-items: stretch;
}

.panel :is(button, select, textarea, input) {
	padding: 4px 9px;
	border: 0;
	border-radius: 5px;
	background: #45425a;
	color: inherit;
	font: inherit;
	accent-color: #ffb01f;
}

.panel button {
	cursor: pointer;
}

.panel button:hover {
	background: #585474;
}

.panel ul {
	max-height: 180px;
	padding: 0;
	overflow-y: auto;
	list-style: none;
	scrollbar-width: thin;
}

.panel li {
	display: flex;
	flex-wrap: wrap;
	gap: 4px;
	align-items: center;
	padding: 4px 0;
	overflow-wrap: anywhere;
	border-top: 1px solid #45425a;
}

.panel-empty {
	color: #aaa6bd;
}
