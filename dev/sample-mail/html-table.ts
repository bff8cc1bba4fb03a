import { escapeUTF8 } from 'entities';

import type { TableRow } from './pdf';

/** The last row is the total. */
export function formatHtmlTable(rows: readonly TableRow[]): string {
  const htmlRows = rows.map(([label, value], index) => {
    const emphasis =
      index === rows.length - 1 ? 'font-weight:bold' : 'border-bottom:1px solid #ddd';
    const style = `style="padding:10px 0;${emphasis}"`;
    return `<tr><td ${style}>${escapeUTF8(label)}</td>\n<td align="right" ${style}>${escapeUTF8(value)}</td></tr>`;
  });
  return `<table width="100%" cellspacing="0" style="max-width:480px">\n${htmlRows.join('\n')}\n</table>`;
}
