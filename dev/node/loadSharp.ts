import { once } from 'es-toolkit';

/** Loaded on first use, so that a command without new photos starts sooner. */
export const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
});
