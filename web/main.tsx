import { App } from '@/App';

import { createBrowserAdapters } from './adapters/browserAdapters';
import { renderRoot } from './renderRoot';

renderRoot(<App adapters={createBrowserAdapters()} />);
