import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components';
import { formatShortDate } from '@/lib/format';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useCurrentJob } from '@/state/jobs';
import { useLastVerification } from '@/state/verification';

import { getVerdict } from './describeVerification';

export function VerifyBackupRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const isVerifying = useCurrentJob()?.type === 'verify';
  const { data: verification } = useLastVerification();

  function describeResult(): string | undefined {
    if (isVerifying) return t('verify.row.running');
    if (verification === undefined) return undefined;
    if (verification === null) return t('verify.row.never');
    if (getVerdict(verification) !== 'passed') return t('verify.row.problem');
    const { endedAtMs, startedAtMs } = verification.job;
    return t('verify.row.passed', { date: formatShortDate(endedAtMs ?? startedAtMs, nowMs) });
  }

  return (
    <Row
      icon="shield-checkmark-outline"
      title={t('verify.title')}
      value={describeResult()}
      hasChevron
      onPress={() => navigation.navigate('VerifyBackup')}
    />
  );
}
