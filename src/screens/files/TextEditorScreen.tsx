import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BackHeader, ErrorState, Screen } from '@/components';
import { hasErrorCode } from '@/lib/errors';
import { useOpenedText } from '@/state/fileContent';
import { useNodeState } from '@/state/files';

import { CannotShowState } from './CannotShowState';
import { OpeningProgress } from './OpeningProgress';
import { TextEditor } from './TextEditor';
import { useFileExport } from './useFileExport';

export function TextEditorScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  // A save that meets another device's edit continues in a new file.
  const [id, setId] = useState(route.params.id);
  const node = useNodeState(id);
  const opened = useOpenedText(id, node.isPending ? undefined : (node.data?.content?.sha256 ?? null));
  const { startExport, sheet } = useFileExport();
  // The editor stays mounted when a later read fails, because it may hold unsaved text.
  const [latestText, setLatestText] = useState(opened.data);
  if (opened.data && opened.data !== latestText) setLatestText(opened.data);
  const name = node.data?.name ?? latestText?.version.name ?? '';

  if (latestText) return <TextEditor name={name} latestText={latestText} onSaved={setId} />;

  function renderContent(): ReactElement {
    if (!opened.isError) return <OpeningProgress id={id} />;
    if (hasErrorCode(opened.error, 'not_text')) {
      return <CannotShowState onOpenElsewhere={() => startExport({ id, name })} />;
    }
    return <ErrorState error={opened.error} onRetry={() => void opened.refetch()} />;
  }

  return (
    <Screen header={<BackHeader title={name} />}>
      {renderContent()}
      {sheet}
    </Screen>
  );
}
