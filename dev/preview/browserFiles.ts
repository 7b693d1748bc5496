import type { NamedFile } from '../fakes/fakeSystemUi';

/** Opens the browser's file dialog. Returns an empty list when the user cancels. */
export async function chooseBrowserFiles(accept = ''): Promise<NamedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, accept });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].map(async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function downloadBrowserFile({ name, bytes }: NamedFile): void {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
