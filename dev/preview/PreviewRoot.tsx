import './preview.css';

import { type ReactElement, Suspense } from 'react';

import { Workbench } from './panel/Workbench';
import { PhoneScreen } from './PhoneScreen';

const MIN_PANEL_WINDOW_WIDTH = 800;

/** Decided once, because changing over would restart the app. */
const hasPanel = window.innerWidth >= MIN_PANEL_WINDOW_WIDTH;

export function PreviewRoot(): ReactElement {
  return <Suspense>{hasPanel ? <Workbench /> : <PhoneScreen />}</Suspense>;
}
