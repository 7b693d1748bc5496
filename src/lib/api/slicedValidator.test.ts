import { FakeClock } from '@dev/fakes/fakeClock';
import { range } from 'es-toolkit';
import { z } from 'zod';

import { createSlicedValidator } from './slicedValidator';

const schema = z.object({ values: z.array(z.int()), cursor: z.string() });
const validateResponse = createSlicedValidator(new FakeClock(), schema, 'values');

test('accepts a valid response', async () => {
  await expect(validateResponse({ values: range(120), cursor: 'a' })).resolves.toBeUndefined();
});

test.each([
  ['an invalid last entry', { values: [...range(120), 'text'], cursor: 'a' }],
  ['an invalid field beside the list', { values: [], cursor: 1 }],
  ['a missing list', { cursor: 'a' }],
  ['null', null],
])('rejects %s', async (_description, response) => {
  await expect(validateResponse(response)).rejects.toThrow(z.ZodError);
});
