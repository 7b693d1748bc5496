import { items } from '@/database/schema/items';
import { createTestDevice } from '@dev/testing/createTestDevice';

import { exportOriginal } from './exportOriginal';

test('exports, byte for byte, a video that the photo library refuses', async () => {
  const android = await createTestDevice({ operatingSystem: 'android' });
  const { localId } = android.phone.mediaLibrary.addAsset({ kind: 'video', fileName: 'Our day.webm' });
  await android.runBackup();
  const iphone = await android.linkDevice({ operatingSystem: 'ios' });
  expect(await iphone.runRestore()).toMatchObject({ failedCount: 1 });
  const [item] = await iphone.context.database.select().from(items);

  await iphone.waitFor(exportOriginal(iphone.context, item!, { signal: iphone.context.signal }));

  expect(iphone.phone.systemUi.sharedFiles).toEqual([
    {
      name: 'Our day.webm',
      mimeType: 'video/webm',
      bytes: await android.phone.mediaLibrary.readAsset(localId),
    },
  ]);
});
