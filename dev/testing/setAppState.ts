import { AppState } from 'react-native';

/** Sends the app to the background or the foreground, through the Jest preset's `AppState`. */
export function setAppState(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([eventName, listener], index) => {
    const isRemoved = results[index].value.remove.mock.calls.length > 0;
    if (eventName === 'change' && !isRemoved) {
      listener(state);
    }
  });
}
