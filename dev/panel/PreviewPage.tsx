import './previewPage.css';

import { toLocalTime } from '@/lib/dates/localTime';
import { useEffect, useReducer } from 'react';

import { ControlPanel } from './ControlPanel';
import { usePreviewFrame } from './usePreviewFrame';

const REFRESH_INTERVAL_MS = 500;

/** The app at phone size beside the control panel. The iframe gives the app a phone's window dimensions. */
export function PreviewPage() {
	const { frameRef, preview, reinstallApp } = usePreviewFrame();

	// The fakes do not announce their changes, so the panel reads them again on a timer and after each input.
	const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
	useEffect(() => {
		const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
		return () => clearInterval(timer);
	}, []);

	return (
		<div className="preview-page">
			<div className="phone">
				<iframe ref={frameRef} title="Handful" src={window.location.href} />
				<div className="phone-status-bar">{preview && toLocalTime(preview.fakes.clock.getNow())}</div>
				<div className="phone-home-bar" />
			</div>
			<aside className="panel" aria-label="Preview controls" onClick={refresh} onChange={refresh}>
				<h1>Handful preview</h1>
				<p>These controls stand in for the phone. They are not part of the app.</p>
				<div className="panel-sections">{preview && <ControlPanel preview={preview} onReinstall={reinstallApp} />}</div>
			</aside>
		</div>
	);
}
