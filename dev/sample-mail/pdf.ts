import { Buffer } from 'node:buffer';

import type { AttachmentOptions } from '../../test/build-message';

export type TableRow = readonly [label: string, value: string];

function drawText(text: string, x: number, y: number, fontSize: number): string {
  // The built-in fonts cover Latin-1 only.
  const latin1Text = text.replace(/’/g, "'").replace(/[−–]/g, '-');
  return `BT /F1 ${fontSize} Tf ${x} ${y} Td (${latin1Text.replace(/[()\\]/g, '\\$&')}) Tj ET`;
}

function drawPage(title: string, subtitle: string, rows: readonly TableRow[]): string {
  return [
    drawText(title, 72, 700, 24),
    drawText(subtitle, 72, 676, 12),
    '0.8 G',
    ...rows.flatMap(([label, value], index) => {
      const y = 620 - index * 32;
      const rule = `72 ${y - 11} m 540 ${y - 11} l S`;
      return [drawText(label, 72, y, 12), drawText(value, 400, y, 12), rule];
    }),
  ].join('\n');
}

function encodePdf(content: string): Uint8Array {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new Uint8Array(Buffer.from(body + crossReferences + trailer, 'latin1'));
}

/** One page with a heading and a two-column table. */
export function createPdfAttachment(
  filename: string,
  title: string,
  subtitle: string,
  rows: readonly TableRow[],
): AttachmentOptions {
  const content = encodePdf(drawPage(title, subtitle, rows));
  return { filename, contentType: 'application/pdf', content };
}
