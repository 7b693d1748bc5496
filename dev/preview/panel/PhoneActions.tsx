import { type ReactElement, useState } from 'react';

import { DEMO_LOGIN } from '../../logins';
import { advanceServerClock, resetServerClock } from '../../serverControls';
import { chooseBrowserFiles } from '../browserFiles';
import type { PreviewControls } from '../previewControls';
import { Actions } from './Actions';

const DAY_SECONDS = 24 * 60 * 60;

export function PhoneActions({ controls }: { controls: PreviewControls }): ReactElement {
  const { phone, storage } = controls;
  const [linkUrl, setLinkUrl] = useState('');
  const serverUrl = controls.app.settings.getState().serverUrl ?? '';
  const sharedText = phone.systemUi.sharedUrls.at(-1) ?? phone.systemUi.clipboardText;

  return (
    <>
      <Actions
        label="Account"
        actions={{
          'Sign in as the demo account': () => controls.signInAsDemo(),
          'Show its login': () => Object.values(DEMO_LOGIN).join(' · '),
        }}
      />
      <Actions
        label={`Camera roll (${phone.mediaLibrary.assets.size})`}
        actions={{
          'Take a photo': () => controls.takePhoto(),
          'Add your own files': async () =>
            controls.addMediaFiles(await chooseBrowserFiles('image/*,video/*,.heic')),
        }}
      />
      <Actions
        label="Background"
        actions={{
          'Leave for 30 s': () => controls.leaveInBackground(30_000),
          'Leave for 61 s': () => controls.leaveInBackground(61_000),
          'Run the task': () => controls.runBackgroundTask(),
        }}
      />
      <Actions
        label="Server clock"
        actions={{
          '+2 days': () => advanceServerClock(serverUrl, 2 * DAY_SECONDS),
          '+31 days': () => advanceServerClock(serverUrl, 31 * DAY_SECONDS),
          Reset: () => resetServerClock(serverUrl),
        }}
      />
      <Actions
        label="App"
        actions={{
          Restart: () => storage.flush().then(() => location.reload()),
          'Erase this phone': () => storage.erase().then(() => location.reload()),
        }}
      />
      <fieldset>
        <legend>Deep link</legend>
        <input
          aria-label="Deep link"
          placeholder="copal://…"
          onChange={(event) => setLinkUrl(event.target.value)}
        />
        <button onClick={() => phone.deepLinks.openUrl(linkUrl)}>Open</button>
      </fieldset>
      {sharedText && (
        <p>
          Shared or copied:{' '}
          <a href={sharedText} target="_blank" rel="noreferrer">
            {sharedText}
          </a>
        </p>
      )}
    </>
  );
}
