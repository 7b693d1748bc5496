import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '@/lib/errors';
import { describeLinkProblem, type LinkProblem } from '@/lib/sharing/describeShare';
import type { ShareAddress } from '@/lib/sharing/shareUrl';
import { i18n } from '@/locales';
import type { LinkVisit } from '@/services/sharing/linkVisit';

import { Message, PrimaryButton } from './controls';
import { PromptForm } from './PromptForm';
import { LinkContents } from './LinkContents';
import { Page } from './Page';

export function ProblemPage({
  problem,
  appAddress,
}: {
  problem: LinkProblem;
  appAddress?: ShareAddress;
}): ReactElement {
  return (
    <Page appAddress={appAddress}>
      <Message {...describeLinkProblem(problem)} />
    </Page>
  );
}

export function VisitPage({ visit, address }: { visit: LinkVisit; address: ShareAddress }): ReactElement {
  const state = useStore(visit.state);
  switch (state.status) {
    case 'loading':
      return (
        <Page>
          <div className="loading" role="progressbar" aria-label={i18n.t('common.loading')}>
            <div className="skeleton" />
            <div className="skeleton" />
            <div className="skeleton" />
          </div>
        </Page>
      );
    case 'problem':
      return <ProblemPage problem={state.problem} />;
    case 'failed':
      return (
        <Page>
          <Message
            icon="alert-circle-outline"
            title={i18n.t('common.errorTitle')}
            message={getErrorMessage(state.error)}
          >
            <PrimaryButton onClick={() => void visit.load()}>{i18n.t('common.tryAgain')}</PrimaryButton>
          </Message>
        </Page>
      );
    case 'prompt':
      return (
        <Page appAddress={address}>
          <PromptForm {...state} onOpen={(password) => void visit.submitPrompt(password)} />
        </Page>
      );
    case 'open':
      // The app would need a view of its own.
      return (
        <Page appAddress={state.hasViewLimit ? undefined : address}>
          <LinkContents link={state.link} />
        </Page>
      );
  }
}
