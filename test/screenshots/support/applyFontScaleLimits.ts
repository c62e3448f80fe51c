/** Runs in the page. A phone honors each text's `maxFontSizeMultiplier`, which react-native-web drops. */
export function applyFontScaleLimits(): void {
	for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
		const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
		let fiber = element[fiberKey]?.return;
		while (fiber && typeof fiber.type !== 'string' && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
		const limit = fiber?.memoizedProps?.maxFontSizeMultiplier;
		if (limit) element.style.textSizeAdjust = `${limit * 100}%`;
	}
}
