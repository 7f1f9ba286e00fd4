/** The key that ARIA assigns to each role, where react-native-web does not handle it. */
const SELECTORS_BY_KEY: Record<string, string> = {
  ' ': '[role=checkbox], [role=radio], [role=switch], [role=tab]',
  Enter: '[role=link]:not(a)',
};

export function enableKeyboardActivation(): void {
  document.addEventListener(
    'keydown',
    event => {
      const { key, repeat, target } = event;
      const selector = SELECTORS_BY_KEY[key];
      if (selector && target instanceof HTMLElement && target.matches(selector)) {
        event.preventDefault();
        if (!repeat) {
          target.click();
        }
      }
    },
    // A pressable stops the event before it bubbles.
    { capture: true }
  );
}
