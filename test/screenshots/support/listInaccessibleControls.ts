/** Runs in the page. Returns the markup of each visible control that lacks a role or an accessible name. */
export function listInaccessibleControls(): string[] {
	const nativeControls = 'button, input, textarea, select, a[href]';
	const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'slider', 'menuitem'];
	const controls = [nativeControls, '[tabindex="0"]', ...roles.map(role => `[role="${role}"]`)].join();

	function isExposed(element: Element): boolean {
		const { width, height } = element.getBoundingClientRect();
		return width > 0 && height > 0 && !element.closest('[aria-hidden="true"], [inert]');
	}

	function isAccessible(element: Element): boolean {
		const hasRole = element.matches(`${nativeControls}, [role]`);
		// Icon glyphs are in the Private Use Area, which a screen reader cannot pronounce.
		const text = element.matches('textarea') ? '' : element.textContent.replace(/[\uE000-\uF8FF\s]/g, '');
		const label = element.getAttribute('aria-label') ?? element.getAttribute('aria-labelledby');
		return hasRole && Boolean(label || text);
	}

	return [...document.querySelectorAll(controls)]
		.filter(element => isExposed(element) && !isAccessible(element))
		.map(element => element.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 300));
}
