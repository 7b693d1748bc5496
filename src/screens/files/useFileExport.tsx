import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, SheetHeader, showErrorToast } from '@/components';
import { useExportFile } from '@/state/fileContent';

import { FileTile } from './FileTile';
import { OpeningProgress } from './OpeningProgress';

/** A small file on the device is ready sooner, and the sheet would only flash. */
const SHEET_DELAY_MS = 300;

interface RunningExport {
  id: string;
  name: string;
  controller: AbortController;
}

interface FileExport {
  /** Downloads and decrypts the file, then opens the system's share sheet. */
  startExport: (file: { id: string; name: string }) => void;
  sheet: ReactElement;
}

export function useFileExport(): FileExport {
  const { t } = useTranslation();
  const exportFile = useExportFile();
  const [running, setRunning] = useState<RunningExport | null>(null);
  const [slowExport, setSlowExport] = useState<RunningExport | null>(null);

  useEffect(() => {
    if (!running) return undefined;
    const timer = setTimeout(() => setSlowExport(running), SHEET_DELAY_MS);
    return () => {
      clearTimeout(timer);
      running.controller.abort();
    };
  }, [running]);

  const endExport = (): void => setRunning(null);

  function startExport({ id, name }: { id: string; name: string }): void {
    const controller = new AbortController();
    setRunning({ id, name, controller });
    exportFile.mutate({ id, signal: controller.signal }, { onError: showErrorToast, onSettled: endExport });
  }

  const sheet = (
    <Sheet
      isVisible={running !== null && running === slowExport}
      onClose={endExport}
      label={t('files.actions.download')}
    >
      {running && (
        <>
          <SheetHeader
            title={running.name}
            leading={<FileTile name={running.name} kind="file" />}
            onClose={endExport}
          />
          <OpeningProgress id={running.id} />
          <Button label={t('common.cancel')} variant="secondary" onPress={endExport} />
        </>
      )}
    </Sheet>
  );
  return { startExport, sheet };
}
