// The parts that the body of a business document is made of. Every string is rendered as text.

import { type Html, html } from '@/helpers/html';

export interface LabeledValue {
  label: string;
  value: string;
}

export interface DocumentColumn<Row> {
  title: string;
  /** One column has no width and takes the rest. */
  widthMm?: number;
  isNumeric?: boolean;
  render: (row: Row) => string;
  /** A smaller second line. */
  renderDetail?: (row: Row) => string;
}

/** The header is repeated on each page. A table without rows is omitted. */
export function renderTable<Row>(columns: DocumentColumn<Row>[], rows: Row[]): Html {
  if (rows.length === 0) {
    return html``;
  }
  return html`<table>
    <thead>
      <tr>
        ${columns.map(renderHeaderCell)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        row =>
          html`<tr>
            ${columns.map(column => renderCell(column, row))}
          </tr>`
      )}
    </tbody>
  </table>`;
}

/** The last row is emphasised. */
export function renderTotals(rows: LabeledValue[]): Html {
  return html`<div class="totals">
    ${rows.map(
      ({ label, value }) =>
        html`<div><span>${label}</span><span class="numeric">${value}</span></div>`
    )}
  </div>`;
}

/** Keeps the line breaks of `text`. An empty `text` omits the block. */
export function renderTextBlock(title: string, text: string): Html {
  return text === ''
    ? html``
    : html`<section>
        <h2>${title}</h2>
        <p>${text}</p>
      </section>`;
}

/** Lines to sign on, side by side. */
export function renderSignatures(labels: string[]): Html {
  return html`<div class="signatures">
    ${labels.map(label => html`<div class="muted">${label}</div>`)}
  </div>`;
}

function renderHeaderCell<Row>({ title, widthMm, isNumeric }: DocumentColumn<Row>): Html {
  const width = widthMm === undefined ? 'auto' : `${widthMm}mm`;
  return html`<th class="${isNumeric && 'numeric'}" style="width: ${width}">${title}</th>`;
}

function renderCell<Row>(column: DocumentColumn<Row>, row: Row): Html {
  const detail = column.renderDetail?.(row);
  return html`<td class="${column.isNumeric && 'numeric'}">
    ${column.render(row)}${detail && html`<div class="muted">${detail}</div>`}
  </td>`;
}
