import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, Group, Row, showErrorToast, showToast } from '@/components';
import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import type { ImportResult } from '@/services/files/importFiles';
import type { DuplicateNamePolicy } from '@/services/files/writeFiles';
import { useImportFiles } from '@/state/fileActions';

import { FileTile } from './FileTile';

const MAX_LISTED_FAILURE_COUNT = 50;

interface DuplicateQuestion {
  names: string[];
  answer: (policy: DuplicateNamePolicy | null) => void;
}

interface FileImport {
  startImport: () => void;
  /** Null unless files are being copied. */
  progress: { doneCount: number; totalCount: number } | null;
  sheets: ReactElement;
}

export function useFileImport(parentId: string | null): FileImport {
  const { t } = useTranslation();
  const importFiles = useImportFiles();
  const [question, setQuestion] = useState<DuplicateQuestion | null>(null);
  const [progress, setProgress] = useState<FileImport['progress']>(null);
  const [failures, setFailures] = useState<ImportResult['failures']>([]);

  function startImport(): void {
    importFiles
      .mutateAsync({
        parentId,
        choosePolicy: (names) => new Promise((answer) => setQuestion({ names, answer })),
        onProgress: setProgress,
      })
      .finally(() => setProgress(null))
      .then((result) => {
        if (result.addedCount > 0) showToast(t('files.add.added', { count: result.addedCount }));
        setFailures(result.failures);
      }, showErrorToast);
  }

  function answerQuestion(policy: DuplicateNamePolicy | null): void {
    question?.answer(policy);
    setQuestion(null);
  }

  const duplicates = { count: question?.names.length ?? 0, name: question?.names[0] ?? '' };
  const sheets = (
    <>
      <ConfirmationSheet
        isVisible={question !== null}
        onClose={() => answerQuestion(null)}
        icon="copy-outline"
        title={t('files.duplicates.title', duplicates)}
        message={t('files.duplicates.message', duplicates)}
        confirmLabel={t('files.duplicates.keepBoth')}
        onConfirm={() => answerQuestion('keepBoth')}
        alternative={{ label: t('files.duplicates.replace'), onPress: () => answerQuestion('replace') }}
      />
      <ConfirmationSheet
        isVisible={failures.length > 0}
        onClose={() => setFailures([])}
        title={t('files.add.failedTitle', { count: failures.length })}
        confirmLabel={t('common.close')}
        onConfirm={() => setFailures([])}
        cancelLabel={null}
      >
        <Group>
          {failures.slice(0, MAX_LISTED_FAILURE_COUNT).map(({ name, errorCode }, index) => (
            <Row
              key={index}
              title={name}
              subtitle={getErrorCodeMessage(errorCode)}
              leading={<FileTile name={name} kind="file" />}
            />
          ))}
        </Group>
      </ConfirmationSheet>
    </>
  );
  return { startImport, progress, sheets };
}
