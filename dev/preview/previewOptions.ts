import { z } from 'zod';

const DEFAULT_SERVER_URL = String(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8000');

/** The page's query parameters. `os` and `library` apply only when the device is first opened. */
const optionsSchema = z.object({
  device: z.string().regex(/^\w+$/).default('a'),
  os: z.enum(['ios', 'android']).optional(),
  /** A number gives that many photos and nothing else. */
  library: z.union([z.enum(['sample', 'empty']), z.coerce.number().int().nonnegative()]).optional(),
  server: z.url().optional(),
});

export type PreviewOptions = Required<z.infer<typeof optionsSchema>>;

/** Device `a` is an iPhone with the sample library, and any other is an empty Android phone. */
export function getPreviewOptions(): PreviewOptions {
  const { device, os, library, server } = optionsSchema.parse(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  return {
    device,
    os: os ?? (device === 'a' ? 'ios' : 'android'),
    library: library ?? (device === 'a' ? 'sample' : 'empty'),
    server: server ?? DEFAULT_SERVER_URL,
  };
}
