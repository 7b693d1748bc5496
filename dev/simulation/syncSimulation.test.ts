import { range } from 'es-toolkit';

import { simulateSync } from './syncSimulation';

test.each(range(1, 16))('three devices converge and lose no edit with seed %i', async (seed) => {
  const { error } = await simulateSync(seed);

  expect(error).toBeNull();
});

test('repeats a run exactly from its seed', async () => {
  const { trace } = await simulateSync(100);

  expect((await simulateSync(100)).trace).toEqual(trace);
});
