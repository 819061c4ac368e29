import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  linkAddress,
  linkIdPrefix,
  linkRequestSchema,
  newLinkId,
  newLinkToken,
} from './statement-link';

test('a token is 22 letters and digits, whatever the bytes', () => {
  const tokens = Array.from({ length: 256 }, (_, byte) =>
    newLinkToken((count) => new Uint8Array(count).fill(byte)),
  );
  for (const token of tokens) expect(token).toMatch(/^[A-Za-z\d]{22}$/);
  expect(new Set(tokens).size).toBe(62);
});

test('a receipt link has a valid id that is found under its document, not its contact', () => {
  const subject = { contactId: randomUUID(), documentId: randomUUID() };
  const id = newLinkId(subject, randomUUID());
  expect(linkRequestSchema.safeParse({ ...subject, id, token: 'a'.repeat(22) }).success).toBe(true);
  expect(id.startsWith(linkIdPrefix({ documentId: subject.documentId }))).toBe(true);
  expect(id.startsWith(linkIdPrefix({ contactId: subject.contactId }))).toBe(false);
});

test('a slash at the end of the server address makes no difference', () => {
  expect(linkAddress('https://khata.example/', 'T')).toBe('https://khata.example/s/T');
  expect(linkAddress('https://khata.example', 'T')).toBe('https://khata.example/s/T');
});
