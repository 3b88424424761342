import escape from 'lodash/escape';
import { colors } from '../theme';

export type PrintedLine = [label: string, value: string];

const PRINT_STYLE = `
body { max-width: 480px; margin: 32px auto; font: 15px/1.5 system-ui, sans-serif; color: ${colors.text}; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 24px; color: ${colors.primary} }
h2 { margin: 20px 0 4px; font-size: 15px }
table { width: 100%; border-collapse: collapse }
th, td { padding: 7px 0; border-bottom: 1px solid ${colors.border}; vertical-align: top }
th { text-align: left; font-weight: 400; color: ${colors.muted} }
td { text-align: right; font-weight: 600 }
.amount { margin: 16px 0; font-size: 30px; font-weight: 800 }`;

export const printedTable = (lines: PrintedLine[]): string =>
  `<table>${lines.map(([label, value]) => `<tr><th>${escape(label)}</th><td>${escape(value)}</td></tr>`).join('')}</table>`;

/** A page under the institute's name. `body` is HTML, so users' text in it must be escaped. */
export const printedPage = (institute: string, title: string, body: string): string =>
  `<!doctype html><html lang="en"><head><meta charset="utf-8">
<title>${escape(title)}</title><style>${PRINT_STYLE}</style></head><body>
<h1>${escape(institute)}</h1>
<div>${escape(title)}</div>
${body}
</body></html>`;
