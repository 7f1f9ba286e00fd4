import { App } from '@/App';

import { createBrowserAdapters } from '../../web/adapters/browserAdapters';
import { renderRoot } from '../../web/renderRoot';
import { createDevAdapters, type DevControls } from '../createDevAdapters';
import { DevPanel } from '../DevPanel';

declare global {
  interface Window {
    gearcallDev: DevControls;
  }
}

const isAutomated = navigator.webdriver;
const browserAdapters = createBrowserAdapters();
if (isAutomated) {
  // The print dialog blocks a test and the clipboard needs a grant. A PDF is still recorded.
  browserAdapters.documents = {
    ...browserAdapters.documents,
    sharePdf: async () => undefined,
    shareText: async () => 'copied',
  };
}

const { adapters, controls } = createDevAdapters(browserAdapters);
window.gearcallDev = controls;

renderRoot(
  <>
    <App adapters={adapters} />
    {!isAutomated && <DevPanel controls={controls} />}
  </>
);
