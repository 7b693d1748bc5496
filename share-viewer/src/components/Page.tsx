import type { ReactElement, ReactNode } from 'react';

import { formatAppUrl, type ShareAddress } from '@/lib/sharing/shareUrl';
import { i18n } from '@/locales';

import markUrl from '../../../assets/mark.svg?url';

interface PageProps {
  /** Offers to open this link in the app. */
  appAddress?: ShareAddress;
  children: ReactNode;
}

export function Page({ appAddress, children }: PageProps): ReactElement {
  return (
    <div className="page">
      <header className="brand">
        <img src={markUrl} alt="" width={28} height={28} />
        <span>{i18n.t('common.appName')}</span>
        {appAddress?.linkKey && (
          <a className="app-link" href={formatAppUrl(appAddress)}>
            {i18n.t('sharing.link.openInApp')}
          </a>
        )}
      </header>
      <main>{children}</main>
    </div>
  );
}
