import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/types/adapters/core';

export const uuidGenerator: IdGenerator = { createId: () => randomUUID() };
