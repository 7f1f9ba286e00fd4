type HtmlValue = Html | string | number | null | undefined | false | HtmlValue[];

/** Markup in which every interpolated value has been escaped. */
export class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

/** A template tag for HTML and SVG that renders each value as text, unless it is `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    strings.reduce((markup, text, index) => markup + renderValue(values[index - 1]) + text)
  );
}

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  const text = value === false ? '' : String(value ?? '');
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
