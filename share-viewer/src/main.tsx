import './installGlobals';
import '@fontsource-variable/inter/wght.css';
import './styles/page.css';
import './styles/files.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { parseShareUrl } from '@/lib/sharing/shareUrl';
import { createLinkVisit } from '@/services/sharing/linkVisit';
import { createQueryClient } from '@/state/queryClient';

import { applyTheme } from './applyTheme';
import { browserPlatform, openVisitStorage } from './browserPlatform';
import { ProblemPage, VisitPage } from './components/VisitPage';

const address = parseShareUrl(location.href);
const root = createRoot(document.getElementById('root') as HTMLElement);

applyTheme();
// Pasting the whole link over an incomplete one changes only the fragment, which does not load the page again.
addEventListener('hashchange', () => location.reload());

if (!address) {
  root.render(<ProblemPage problem="unavailable" />);
} else if (!crypto.subtle) {
  root.render(<ProblemPage problem="insecure" appAddress={address} />);
} else {
  const visit = createLinkVisit(browserPlatform, address, openVisitStorage());
  void visit.load();
  root.render(
    <QueryClientProvider client={createQueryClient()}>
      <VisitPage visit={visit} address={address} />
    </QueryClientProvider>,
  );
}
