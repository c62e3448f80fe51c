import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

// A string `name` must equal the whole accessible name.

export function getButton(page: Page, name: string | RegExp): Locator {
	return page.getByRole('button', { name, exact: true });
}

export function tapControl(page: Page, role: Role, name: string | RegExp): Promise<void> {
	return page.getByRole(role, { name, exact: true }).tap();
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
	return tapControl(page, 'button', name);
}
