import { BYTES_PER_MB } from '@/utils/fileSizes';

import { announcementSchema } from './announcement';

function listMessages(file) {
  const { error } = announcementSchema.safeParse({ file, title: 'Winter safety rules' });
  return error?.issues.map(({ message }) => message) ?? [];
}

test('an announcement needs a file', () => {
  expect(listMessages(null)).toEqual(['Choose the PDF to share.']);
});

test('a file of exactly the limit is accepted', () => {
  expect(listMessages({ sizeBytes: 20 * BYTES_PER_MB })).toEqual([]);
});

test('a file past the limit is refused before it is uploaded', () => {
  expect(listMessages({ sizeBytes: 20 * BYTES_PER_MB + 1 })).toEqual([
    'This file is too large. The limit is 20 MB.',
  ]);
});
