import {
  alertCircleOutline,
  archive,
  chevronBack,
  chevronForward,
  close,
  document,
  documentAttach,
  documentText,
  downloadOutline,
  easel,
  eyeOffOutline,
  eyeOutline,
  folder,
  grid,
  image,
  keyOutline,
  lockClosed,
  lockOpenOutline,
  musicalNotes,
  play,
  unlinkOutline,
  videocam,
  warningOutline,
} from 'ionicons/icons';
import type { ReactElement } from 'react';

import { FILE_APPEARANCE } from '@/lib/files/fileAppearance';
import { palette } from '@/theme';

const ICON_URLS = {
  'alert-circle-outline': alertCircleOutline,
  archive,
  'chevron-back': chevronBack,
  'chevron-forward': chevronForward,
  close,
  document,
  'document-attach': documentAttach,
  'document-text': documentText,
  'download-outline': downloadOutline,
  easel,
  'eye-off-outline': eyeOffOutline,
  'eye-outline': eyeOutline,
  folder,
  grid,
  image,
  'key-outline': keyOutline,
  'lock-closed': lockClosed,
  'lock-open-outline': lockOpenOutline,
  'musical-notes': musicalNotes,
  play,
  'unlink-outline': unlinkOutline,
  videocam,
  'warning-outline': warningOutline,
};

/** The package's data URLs leave these classes to the page, whose styles do not reach a mask image. */
const ICON_STYLE =
  '<style>.ionicon{stroke:black}.ionicon-fill-none{fill:none}.ionicon-stroke-width{stroke-width:32px}</style>';

export type IconName = keyof typeof ICON_URLS;

export function Icon({ name }: { name: IconName }): ReactElement {
  const url = ICON_URLS[name].replace('</svg>', `${ICON_STYLE}</svg>`);
  return <span className="icon" style={{ maskImage: `url("${url}")` }} />;
}

export function FileIcon({
  category,
  isLarge,
}: {
  category: keyof typeof FILE_APPEARANCE;
  isLarge?: boolean;
}): ReactElement {
  const { icon, fill } = FILE_APPEARANCE[category];
  const color = fill === palette.amber ? palette.ink : palette.white;
  return (
    <span className={isLarge ? 'icon-tile large' : 'icon-tile'} style={{ background: fill, color }}>
      <Icon name={icon} />
    </span>
  );
}
