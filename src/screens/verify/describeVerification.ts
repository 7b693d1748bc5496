import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import { formatRelativeTime, joinDetails } from '@/lib/format';
import type { LastVerification } from '@/lib/jobs/verificationTypes';
import { i18n } from '@/locales';
import type { StatusDescription } from '@/screens/jobs/describeJob';

const { t } = i18n;

const PROBLEM_RING = { fraction: 1, ringColor: 'danger', icon: 'alert', iconColor: 'danger' } as const;
const EMPTY_RING = { fraction: 0, ringColor: 'accent', icon: 'shield-outline' } as const;

export function getVerdict(verification: LastVerification): 'damaged' | 'failed' | 'repaired' | 'passed' {
  if (verification.damagedCount > 0) return 'damaged';
  if (verification.job.state !== 'done') return 'failed';
  return verification.job.failedCount > 0 ? 'repaired' : 'passed';
}

export function describeVerification(
  verification: LastVerification | null,
  nowMs: number,
): StatusDescription {
  if (!verification)
    return { ...EMPTY_RING, title: t('verify.status.never'), detail: t('verify.status.neverDetail') };
  const { job, depth, damagedCount } = verification;
  const time = formatRelativeTime(job.endedAtMs ?? job.startedAtMs, nowMs);
  switch (getVerdict(verification)) {
    case 'damaged':
      return {
        ...PROBLEM_RING,
        title: t('verify.status.damaged', { count: damagedCount }),
        detail: joinDetails(time, t(`verify.depths.${depth}.title`)),
      };
    case 'failed':
      return {
        ...PROBLEM_RING,
        title: t('verify.status.failed'),
        detail: getErrorCodeMessage(job.errorCode ?? 'unknown'),
      };
    case 'repaired':
      return { ...EMPTY_RING, title: t('verify.status.repaired'), detail: t('verify.status.repairedDetail') };
    case 'passed':
      return {
        title: t(`verify.status.passed.${depth}`),
        detail: joinDetails(time, t('common.itemCount', { count: job.done })),
        fraction: 1,
        ringColor: 'success',
        icon: 'shield-checkmark',
        iconColor: 'success',
      };
  }
}
