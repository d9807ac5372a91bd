import { defineBackupStoreContract } from '@/tests/support/backupStoreContract';

import { createProductionBackup } from './support';

defineBackupStoreContract(createProductionBackup);
