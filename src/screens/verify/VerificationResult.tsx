import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice } from '@/components';
import type { LastVerification } from '@/lib/jobs/verificationTypes';
import { StatusHeading } from '@/screens/jobs/StatusHeading';
import { useCurrentTimeMs } from '@/state/currentTime';

import { describeVerification } from './describeVerification';

interface VerificationResultProps {
  verification: LastVerification | null;
  onBackUp: () => void;
}

export function VerificationResult({ verification, onBackUp }: VerificationResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const { damagedCount = 0, repairableCount = 0, notBackedUpCount = 0 } = verification ?? {};
  const backUpAction = { label: t('home.backUpNow'), onPress: onBackUp };
  return (
    <>
      <Card>
        <StatusHeading status={describeVerification(verification, nowMs)} />
        {verification && (
          <Button
            label={t(damagedCount > 0 ? 'verify.showDamagedItems' : 'verify.showDetails')}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('JobDetails', { jobId: verification.job.id })}
          />
        )}
      </Card>
      {repairableCount > 0 && (
        <Notice message={t('verify.repairable', { count: repairableCount })} action={backUpAction} />
      )}
      {damagedCount > repairableCount && (
        <Notice tone="danger" message={t('verify.unrepairable', { count: damagedCount - repairableCount })} />
      )}
      {notBackedUpCount > repairableCount && (
        <Notice
          message={t('verify.notBackedUp', { count: notBackedUpCount })}
          action={repairableCount === 0 ? backUpAction : undefined}
        />
      )}
    </>
  );
}
