import { parseArgs } from 'node:util';

import { z } from 'zod';

const optionsSchema = z.object({
  seed: z.coerce.number().int().nonnegative().default(1),
  'run-count': z.coerce.number().int().positive().default(50),
});

export function parseSimulationOptions(): { seed: number; runCount: number } {
  const { values } = parseArgs({ options: { seed: { type: 'string' }, 'run-count': { type: 'string' } } });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  return { seed: options.data.seed, runCount: options.data['run-count'] };
}
