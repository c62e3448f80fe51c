import type { Database, DatabaseProvider } from '@/types/adapters/database';

/** Injects failures into the databases of a provider. */
export class DatabaseFaults {
	isOpenFailing = false;
	/** Fails the next transaction after all of its statements have run, in place of the commit. */
	isNextWriteFailing = false;
	/** This many queries fail after the next commit. */
	failingReadCountAfterCommit = 0;
	private failingReadCount = 0;

	wrapProvider<Provider extends DatabaseProvider>(provider: Provider): Provider {
		const openDatabase = provider.open.bind(provider);
		const open = async () => {
			if (this.isOpenFailing) throw new Error('Injected failure: unable to open database file');
			return this.wrapDatabase(await openDatabase());
		};
		return Object.assign(provider, { open });
	}

	private wrapDatabase(database: Database): Database {
		return {
			...database,
			query: async (sql, parameters) => {
				if (this.failingReadCount === 0) return database.query(sql, parameters);
				this.failingReadCount -= 1;
				throw new Error('Injected failure: disk I/O error');
			},
			runTransaction: async work => {
				await database.runTransaction(async () => {
					await work();
					if (!this.isNextWriteFailing) return;
					this.isNextWriteFailing = false;
					throw new Error('Injected failure: database or disk is full');
				});
				this.failingReadCount = this.failingReadCountAfterCommit;
				this.failingReadCountAfterCommit = 0;
			},
		};
	}
}
