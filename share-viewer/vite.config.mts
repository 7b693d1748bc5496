import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
  // Relative, so that the page also works when a proxy serves it below a path.
  base: './',
  resolve: { alias: { '@': resolvePath('../src') } },
  oxc: { jsx: { runtime: 'automatic' } },
  build: {
    // The page needs all of its code before it can show a link, so splitting would gain nothing.
    chunkSizeWarningLimit: 700,
    rolldownOptions: {
      // react-query's "use client" directives mean nothing without server rendering.
      checks: { moduleLevelDirective: false },
      input: {
        index: resolvePath('index.html'),
        downloadWorker: resolvePath('src/download/downloadWorker.ts'),
      },
      // A service worker's scope is its directory, and its URL must stay the same.
      output: {
        entryFileNames: ({ name }) => (name === 'downloadWorker' ? '[name].js' : 'assets/[name]-[hash].js'),
      },
    },
  },
});
