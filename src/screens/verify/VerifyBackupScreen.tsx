import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader, Button, ErrorState, Group, RadioRow, ScrollScreen, SkeletonRows } from '@/components';
import type { VerifyDepth } from '@/lib/jobs/jobTypes';
import { createSelection } from '@/lib/jobs/selection';
import { JobCard } from '@/screens/jobs/JobCard';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useCurrentJob } from '@/state/jobs';
import { useLastVerification } from '@/state/verification';

import { VerificationResult } from './VerificationResult';

const DEPTHS: VerifyDepth[] = ['quick', 'full'];

export function VerifyBackupScreen(): ReactElement {
  const { t } = useTranslation();
  const [depth, setDepth] = useState<VerifyDepth>('quick');
  const job = useCurrentJob();
  const { data: verification, error, isPending, refetch } = useLastVerification();
  const { start, isStarting, cellularSheet } = useJobStarter();
  const isVerifying = job?.type === 'verify';

  return (
    <ScrollScreen
      header={
        <>
          <BackHeader title={t('verify.title')} />
          <OfflineBanner />
        </>
      }
      footer={
        !isVerifying && (
          <Button
            label={t(`verify.depths.${depth}.start`)}
            icon="shield-checkmark-outline"
            isLoading={isStarting}
            onPress={() => start({ type: 'verify', depth })}
          />
        )
      }
    >
      {job && <JobCard job={job} />}
      {isPending && <SkeletonRows rowCount={1} />}
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!job && verification !== undefined && (
        <VerificationResult
          verification={verification}
          onBackUp={() => start({ type: 'backup', selection: createSelection() })}
        />
      )}
      {!isVerifying && (
        <View role="radiogroup" aria-label={t('verify.depthTitle')}>
          <Group title={t('verify.depthTitle')} footer={job ? t('verify.queued') : undefined}>
            {DEPTHS.map((option) => (
              <RadioRow
                key={option}
                title={t(`verify.depths.${option}.title`)}
                subtitle={t(`verify.depths.${option}.description`)}
                isSelected={option === depth}
                onPress={() => setDepth(option)}
              />
            ))}
          </Group>
        </View>
      )}
      {cellularSheet}
    </ScrollScreen>
  );
}
