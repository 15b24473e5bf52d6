import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { AnnouncementDetail } from '@/services/generated/api';

import { pressButton } from './setupSteps';
import { getData, presentFile } from './support';
import type { User } from './support/users';

/** The smallest document that both the server and the viewer accept, with one line of text. */
export function buildPdf(text: string): Uint8Array<ArrayBuffer> {
  const stream = `BT /F1 24 Tf 40 520 Td (${text}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF`;
  return new TextEncoder().encode(body + crossReferences + trailer);
}

export async function createAnnouncement(
  { api }: User,
  title: string,
): Promise<AnnouncementDetail> {
  const fileId = randomUUID();
  const form = new FormData();
  form.append('id', fileId);
  form.append('kind', 'pdf');
  form.append('file', new Blob([buildPdf(title)]));
  const body = { id: fileId, kind: 'pdf', file: title } as const;
  await getData(api.POST('/files', { body, bodySerializer: () => form }));
  return getData(api.POST('/announcements', { body: { id: randomUUID(), title, fileId } }));
}

export function openAnnouncements(page: Page): Promise<void> {
  return pressButton(page, /^\W*Announcements/);
}

export function openAnnouncementForm(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'New announcement' }).first().click();
}

export async function choosePdf(page: Page, name: string, content: Uint8Array): Promise<void> {
  await presentFile(page, { name, type: 'application/pdf', content });
  await pressButton(page, /Choose a PDF|Replace/);
}
