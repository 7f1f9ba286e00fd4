import 'react-native-css-interop/dist/runtime/components';

import { execFileSync } from 'node:child_process';

import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** Makes `className` resolve in Jest as it does in Metro's bundle. */
export function injectNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' }
  );
  injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
}
