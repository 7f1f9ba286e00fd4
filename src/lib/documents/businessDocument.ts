import { type Html, html } from '@/helpers/html';
import { joinDetails } from '@/helpers/text';
import { i18n } from '@/i18n/i18n';
import type { Schema } from '@/lib/api/types';
import type { HtmlDocument } from '@/lib/ports/document.port';

import type { LabeledValue } from './documentBlocks';
import { renderDocumentStyles } from './documentStyles';
import { PAPER_SIZES } from './paperSizes';

/** The currencies of the countries that use Letter paper. */
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN', 'CLP', 'COP', 'CRC', 'DOP', 'GTQ', 'PHP'];

/** A block under the header, such as the client or the job. */
export interface DocumentParty {
  label: string;
  name: string;
  /** Empty lines are omitted. */
  lines: string[];
}

export interface DocumentContent {
  /** Also the name of the file. */
  title: string;
  /** Under the title, such as the date of issue. */
  facts: LabeledValue[];
  parties: DocumentParty[];
  /** Built with the functions of `documentBlocks`. */
  body: Html[];
}

type Contact = Pick<Schema<'Client'>, 'address' | 'tax_id' | 'phone' | 'email'>;

/** Puts `content` under the company's letterhead. */
export function buildBusinessDocument(
  settings: Schema<'CompanySettings'>,
  content: DocumentContent
): HtmlDocument {
  const pageSize = LETTER_CURRENCIES.includes(settings.currency)
    ? PAPER_SIZES.letter
    : PAPER_SIZES.a4;
  const issuerName = settings.legal_name || settings.name;
  const page = html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${content.title}</title>
        <style>
          ${renderDocumentStyles(pageSize, joinDetails(issuerName, content.title))}
        </style>
      </head>
      <body>
        <header>
          <div>
            <div class="issuer-name">${issuerName}</div>
            ${renderLines(listContactLines(settings))}
          </div>
          <div class="heading">
            <h1>${content.title}</h1>
            ${content.facts.map(({ label, value }) => html`<div><span class="muted">${label}</span> ${value}</div>`)}
          </div>
        </header>
        <div class="parties">${content.parties.map(renderParty)}</div>
        ${content.body}
      </body>
    </html>`;
  return { fileName: content.title, html: page.markup, pageSize };
}

export function buildClientParty(client: Schema<'Client'>): DocumentParty {
  const address = [client.address, client.city].filter(Boolean).join('\n');
  return {
    label: i18n.t('documents:client'),
    name: client.name,
    lines: listContactLines({ ...client, address }),
  };
}

function listContactLines({ address, tax_id, phone, email }: Contact): string[] {
  return [
    address,
    tax_id && i18n.t('documents:taxId', { taxId: tax_id }),
    joinDetails(phone, email),
  ];
}

function renderParty({ label, name, lines }: DocumentParty): Html {
  return html`<div>
    <h2>${label}</h2>
    <div class="party-name">${name}</div>
    ${renderLines(lines)}
  </div>`;
}

function renderLines(lines: string[]): Html[] {
  return lines.filter(Boolean).map(line => html`<p class="muted">${line}</p>`);
}
