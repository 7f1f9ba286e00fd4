// Installs crypto.getRandomValues, so it precedes every module that creates an id.
import 'react-native-get-random-values';
import './global.css';

import { App } from '@/App';
import { createNativeAdapters } from '@/lib/native/nativeAdapters';
import { registerRoot } from '@/lib/native/registerRoot';

import { name, serverUrl } from './app.json';

registerRoot(name, <App adapters={createNativeAdapters(serverUrl)} />);
