import { once } from 'es-toolkit';
import { type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/App';

import { PreviewControls } from './previewControls';
import { getPreviewOptions } from './previewOptions';
import { loadSystemFont } from './systemFont';

const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const PLAIN_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

const startPhone = once(async () => {
  const [controls] = await Promise.all([PreviewControls.create(getPreviewOptions()), loadSystemFont()]);
  window.copal = controls;
  return controls;
});

/** The app filling the window, under a phone's status bar and home indicator. */
export function PhoneScreen(): ReactElement {
  const controls = use(startPhone());
  const { width, height } = useWindowDimensions();
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <App services={controls.app} />
        <div className="status-bar" style={{ height: insets.top }} aria-hidden />
        {insets.bottom > 0 && <div className="home-indicator" aria-hidden />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
