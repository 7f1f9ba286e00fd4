// Installs crypto.getRandomValues, so it precedes every module that creates an id.
import 'react-native-get-random-values';
import '../global.css';

import { TurboModuleRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeAdapters } from '@/lib/native/nativeAdapters';
import { registerRoot } from '@/lib/native/registerRoot';

import { name } from '../app.json';
import { createDevAdapters } from './createDevAdapters';
import { DevPanel } from './DevPanel';

const SERVER_PORT = 8080;

// The server runs on the computer that serves this bundle.
const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const serverUrl = `http://${new URL(scriptURL).hostname}:${SERVER_PORT}`;

const { adapters, controls } = createDevAdapters(createNativeAdapters(serverUrl));

registerRoot(
  name,
  <>
    <App adapters={adapters} />
    <DevPanel controls={controls} />
  </>
);
