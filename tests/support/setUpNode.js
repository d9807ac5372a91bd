import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SHEAF_TEST_SEED ?? 20270107) });
