import { defineObjectStorageContract } from '@/tests/support/objectStorageContract';
import { createTestPlatform } from '@/tests/support/testContext';

import { createDirectoryStorage } from './directoryStorage';

defineObjectStorageContract(() => createDirectoryStorage(createTestPlatform().rootDirectory));
