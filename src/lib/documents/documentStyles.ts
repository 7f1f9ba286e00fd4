import { Html } from '@/helpers/html';
import type { HtmlDocument } from '@/lib/ports/document.port';
import { PALETTES } from '@/theme/palette';

const COLORS = PALETTES.light;
const SIDE_MARGIN = '16mm';
const FONT_FAMILY = "Inter, -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

/** Escapes every character that could end the CSS string or its `<style>` element. */
function quoteCssString(text: string): string {
  return `"${text.replace(/["\\<\n\r\f]/g, character => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

export function renderDocumentStyles(pageSize: HtmlDocument['pageSize'], footerText: string): Html {
  const footerFont = `font: 7.5pt ${FONT_FAMILY}; color: ${COLORS.muted}`;
  return new Html(`
    @page {
      size: ${pageSize.widthMm}mm ${pageSize.heightMm}mm;
      margin: 14mm 0 18mm;
      @bottom-left { content: ${quoteCssString(footerText)}; padding-left: ${SIDE_MARGIN}; ${footerFont} }
      @bottom-right {
        content: counter(page) " / " counter(pages);
        padding-right: ${SIDE_MARGIN}; white-space: nowrap; ${footerFont}
      }
    }
    * { box-sizing: border-box; margin: 0; padding: 0 }
    body {
      width: ${pageSize.widthMm}mm; padding: 0 ${SIDE_MARGIN};
      font: 9.5pt/1.45 ${FONT_FAMILY}; color: ${COLORS.foreground};
      overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact
    }
    p { white-space: pre-line }
    header {
      display: flex; justify-content: space-between; gap: 10mm;
      padding-bottom: 6mm; border-bottom: 0.8mm solid ${COLORS.accent}
    }
    h1 { font-size: 20pt; line-height: 1.15; margin-bottom: 1.5mm; color: ${COLORS.header} }
    h2, th {
      font-size: 7.5pt; font-weight: 700; letter-spacing: 0.06em;
      text-transform: uppercase; color: ${COLORS.muted}
    }
    h2 { margin-bottom: 1.5mm; break-after: avoid }
    section, table, .parties, .totals { margin-top: 7mm }
    .issuer-name { font-size: 14pt; line-height: 1.25; font-weight: 700; margin-bottom: 1.5mm; color: ${COLORS.header} }
    .heading { flex: none; max-width: 50%; text-align: right }
    .muted { color: ${COLORS.muted} }
    .parties, .signatures { display: flex; gap: 10mm; break-inside: avoid }
    .parties > div, .signatures > div { flex: 1 }
    .party-name { font-size: 11pt; font-weight: 700 }
    table { width: 100%; border-collapse: collapse }
    thead { break-after: avoid }
    tr { break-inside: avoid }
    th, td { padding: 1.4mm 2.5mm; text-align: left; vertical-align: top }
    th { background: ${COLORS.header}; color: ${COLORS['on-header']}; overflow-wrap: normal }
    td { border-bottom: 0.2mm solid ${COLORS.border} }
    td .muted { font-size: 8.5pt }
    .numeric { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
    .totals { width: 85mm; margin-left: auto; break-inside: avoid }
    .totals > div { display: flex; justify-content: space-between; gap: 6mm; padding: 1.2mm 2.5mm }
    .totals > div:last-child {
      margin-top: 1.5mm; padding: 2.5mm; font-size: 12pt; font-weight: 700;
      background: ${COLORS['accent-tint']}; border-radius: 1.5mm
    }
    .signatures { padding-top: 20mm }
    .signatures > div { padding-top: 1.5mm; border-top: 0.2mm solid ${COLORS.muted}; font-size: 8.5pt }
  `);
}
