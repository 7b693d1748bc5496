import { useState, type ReactElement } from 'react';

import { showErrorToast } from '@/components';
import type { ManualJobRequest } from '@/services/jobs/jobRunner';
import { useCellularConfirmation, useStartJob } from '@/state/jobs';

import { CellularSheet } from './CellularSheet';

interface JobStarter {
  start: (request: ManualJobRequest) => void;
  isStarting: boolean;
  /** The caller renders it. */
  cellularSheet: ReactElement;
}

/** Starts a manual job, and asks first when it would use cellular data. */
export function useJobStarter(onStarted?: (jobId: string) => void): JobStarter {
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
    <CellularSheet
      isVisible={unconfirmedRequest !== null}
      onClose={() => setUnconfirmedRequest(null)}
      onConfirm={() => enqueue(unconfirmedRequest)}
      onWait={() => enqueue(unconfirmedRequest)}
    />
  );
  return { start, isStarting: startJob.isPending, cellularSheet };
}
