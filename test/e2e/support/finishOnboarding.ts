import type { Page } from '@playwright/test';

interface OnboardingChoices {
	dealSize?: number;
	closingTime?: string;
	/** The button of the last step. */
	exitLabel?: string;
}

/** Skips the practice and goes through the remaining steps, in English. */
export async function finishOnboarding(page: Page, choices: OnboardingChoices = {}): Promise<void> {
	const { dealSize, closingTime, exitLabel = 'Start' } = choices;
	await page.getByRole('button', { name: 'Skip' }).tap();
	for (const choice of [dealSize, closingTime]) {
		if (choice !== undefined) await page.getByRole('radio', { name: String(choice), exact: true }).tap();
		await page.getByRole('button', { name: 'Next' }).tap();
	}
	await page.getByRole('button', { name: exitLabel }).tap();
}
