/**
 * On a phone, an active drag gesture takes the touch from the list under it, and a list scrolls under a gesture that
 * is not active. A browser does neither by itself.
 */
export function emulateTouchDrag(): void {
	function preventScrollDuringDrag(event: TouchEvent) {
		if (event.cancelable && document.querySelector('[data-testid="dragged-card"]')) event.preventDefault();
	}
	document.addEventListener('touchmove', preventScrollDuringDrag, { passive: false });

	const style = document.createElement('style');
	style.textContent = '[data-testid="month-grid"] { touch-action: pan-y !important; }';
	document.head.append(style);
}
