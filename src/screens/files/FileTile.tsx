import type { ReactElement } from 'react';

import { IconTile } from '@/components';
import { FILE_APPEARANCE } from '@/lib/files/fileAppearance';
import type { NodeKind } from '@/lib/files/fileNames';
import { getFileCategory } from '@/lib/files/fileTypes';

export function FileTile({ name, kind }: { name: string; kind: NodeKind }): ReactElement {
  return <IconTile {...FILE_APPEARANCE[kind === 'folder' ? kind : getFileCategory(name)]} />;
}
