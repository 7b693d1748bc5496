import { activity } from './activity';
import { backup } from './backup';
import { common } from './common';
import { devices } from './devices';
import { errors } from './errors';
import { files } from './files';
import { freeSpace } from './freeSpace';
import { gallery } from './gallery';
import { home } from './home';
import { jobs } from './jobs';
import { lock } from './lock';
import { onboarding } from './onboarding';
import { people } from './people';
import { records } from './records';
import { restore } from './restore';
import { selection } from './selection';
import { settings } from './settings';
import { sharing } from './sharing';
import { trash } from './trash';
import { verify } from './verify';

export const en = {
  activity,
  backup,
  common,
  devices,
  errors,
  files,
  freeSpace,
  gallery,
  home,
  jobs,
  lock,
  onboarding,
  people,
  records,
  restore,
  selection,
  settings,
  sharing,
  trash,
  verify,
} as const;
