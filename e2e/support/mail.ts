// The mail server runs in the set-up process, so it hands mail to the workers through a file.

import { appendFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { expect } from '@playwright/test';

import type { ReceivedMail } from '../../dev/mailServer';

const MAIL_FILE = 'build/e2e-mail.jsonl';

export async function clearMail() {
  await mkdir(dirname(MAIL_FILE), { recursive: true });
  await writeFile(MAIL_FILE, '');
}

export function storeMail(mail: ReceivedMail) {
  return appendFile(MAIL_FILE, `${JSON.stringify(mail)}\n`);
}

/** Waits for the mail to `recipient` with the given zero-based `index`. */
export async function waitForMail(recipient: string, index = 0) {
  await expect.poll(async () => (await listMail(recipient)).length).toBeGreaterThan(index);
  const mail = (await listMail(recipient))[index];
  const [code] = mail.text.match(/^\w{4}(-\w{4})+$/m) ?? [''];
  const [link] = mail.text.match(/http\S+/) ?? [''];
  return { ...mail, code, link };
}

async function listMail(recipient: string): Promise<ReceivedMail[]> {
  const completeLines = (await readFile(MAIL_FILE, 'utf8')).split('\n').slice(0, -1);
  return completeLines.map(line => JSON.parse(line)).filter(mail => mail.recipient === recipient);
}
