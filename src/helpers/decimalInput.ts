const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;

/**
 * Converts typed text to a decimal string such as `1250.5`, or returns `null`. Either separator
 * can mark decimals; `locale` decides only where both readings fit, as in `1,250`.
 */
export function parseDecimalInput(input: string, locale: string): string | null {
  const text = input.replace(/\s/g, '');
  const localGroupSeparator = getDecimalSeparator(locale) === ',' ? '.' : ',';
  const match = matchGrouped(text, localGroupSeparator) ?? UNGROUPED.exec(text);
  if (match === null || !/\d/.test(text)) {
    return null;
  }
  const integerPart = match[1]?.replace(/\D/g, '') || '0';
  return match[2] ? `${integerPart}.${match[2]}` : integerPart;
}

/** Returns the text that a field shows for the decimal string `value`. */
export function formatDecimalInput(value: string | null | undefined, locale: string): string {
  return value?.replace('.', getDecimalSeparator(locale)) ?? '';
}

function matchGrouped(text: string, groupSeparator: '.' | ','): RegExpExecArray | null {
  const decimalSeparator = groupSeparator === ',' ? '.' : ',';
  return new RegExp(
    `^([1-9]\\d{0,2}(?:[${groupSeparator}]\\d{3})+)(?:[${decimalSeparator}](\\d*))?$`
  ).exec(text);
}

function getDecimalSeparator(locale: string): string {
  return (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
}
