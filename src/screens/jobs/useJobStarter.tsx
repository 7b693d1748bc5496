import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, showErrorToast } from '@/components';
import type { ManualJobRequest } from '@/services/jobs/jobRunner';
import { useCellularConfirmation, useStartJob } from '@/state/jobs';

interface JobStarter {
  start: (request: ManualJobRequest) => void;
  isStarting: boolean;
  /** The caller renders it. */
  cellularSheet: ReactElement;
}

/** Starts a manual job, and asks first when it would use cellular data. */
export function useJobStarter(onStarted?: (jobId: string) => void): JobStarter {
  const { t } = useTranslation();
  const startJob = useStartJob();
  const cellularConfirmation = useCellularConfirmation();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<ManualJobRequest | null>(null);

  function enqueue(request: ManualJobRequest | null): void {
    setUnconfirmedRequest(null);
    if (request)
      startJob.mutate(request, { onSuccess: (jobId) => onStarted?.(jobId), onError: showErrorToast });
  }

  function start(request: ManualJobRequest): void {
    cellularConfirmation
      .isRequired()
      .then((isRequired) => (isRequired ? setUnconfirmedRequest(request) : enqueue(request)), showErrorToast);
  }

  const cellularSheet = (
    <ConfirmationSheet
      isVisible={unconfirmedRequest !== null}
      onClose={() => setUnconfirmedRequest(null)}
      icon="cellular"
      title={t('jobs.cellular.title')}
      message={t('jobs.cellular.message')}
      confirmLabel={t('jobs.cellular.confirm')}
      onConfirm={() => {
        cellularConfirmation.confirm();
        enqueue(unconfirmedRequest);
      }}
      alternative={{ label: t('jobs.cellular.wait'), onPress: () => enqueue(unconfirmedRequest) }}
    />
  );
  return { start, isStarting: startJob.isPending, cellularSheet };
}
