import { CONTRACT_CASES } from '@/tests/support/platformContract';
import { createTestPlatform } from '@/tests/support/testContext';

test.each(CONTRACT_CASES)('$name', async ({ run, expected }) => {
  expect(await run(createTestPlatform().platform)).toEqual(expected);
});
