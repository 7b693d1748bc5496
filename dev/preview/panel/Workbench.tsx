import './panel.css';

import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { PreviewControls } from '../previewControls';
import { getPreviewOptions } from '../previewOptions';
import { Choice } from './Choice';
import { PhoneActions } from './PhoneActions';
import { PhoneSettings } from './PhoneSettings';

const POLL_INTERVAL_MS = 200;
const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

function switchDevice(device: string): void {
  const parameters = new URLSearchParams(location.search);
  parameters.set('device', device);
  location.search = parameters.toString();
}

/** The phone is this same page in a frame, so that the app measures a window of a phone's size. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState<keyof typeof SCREEN_SIZES>('medium');
  const [{ controls }, setSnapshot] = useState<{ controls?: PreviewControls }>({});

  // The fakes are not observable, so the panel renders again on each poll.
  useEffect(() => {
    const timer = setInterval(
      () => setSnapshot({ controls: frameRef.current?.contentWindow?.copal }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="workbench">
      <iframe ref={frameRef} title="Phone" src={location.href} {...SCREEN_SIZES[screenSize]} />
      <aside className="panel" aria-label="Phone controls">
        <Choice
          label="Device"
          options={{ a: 'A: iPhone', b: 'B: Android' }}
          value={getPreviewOptions().device}
          onChange={switchDevice}
        />
        <Choice
          label="Screen"
          options={{ small: '320 × 568', medium: '390 × 844', large: '430 × 932' }}
          value={screenSize}
          onChange={(size) => setScreenSize(size)}
        />
        {controls && <PhoneActions controls={controls} />}
        {controls && <PhoneSettings phone={controls.phone} />}
      </aside>
    </div>
  );
}
