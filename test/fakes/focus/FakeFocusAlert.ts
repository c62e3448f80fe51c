import type { FocusAlert, FocusAlertRequest } from '@/types/adapters/focus';

export class FakeFocusAlert implements FocusAlert {
	/** The last request, until it is cancelled. */
	request: FocusAlertRequest | null = null;

	async schedule(request: FocusAlertRequest): Promise<void> {
		this.request = request;
	}

	async cancel(): Promise<void> {
		this.request = null;
	}
}
