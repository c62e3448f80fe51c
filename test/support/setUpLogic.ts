import { runCleanUpTasks } from './cleanUp';

afterEach(runCleanUpTasks);
