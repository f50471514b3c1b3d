import type { DeviceFiles, LocalFile } from '@vanity/app/device';
import { randomUUID } from 'expo-crypto';
import { del, get, set } from 'idb-keyval';

const previewUrls = new Map<string, string>();

async function pickFile(accept: string): Promise<LocalFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  const handle = `file:${randomUUID()}`;
  await set(handle, file);
  return { handle, name: file.name, mimeType: file.type, byteCount: file.size };
}

/** If the browser has evicted the file, this is empty, and the server refuses it as unreadable. */
async function readFile({ handle }: LocalFile): Promise<Blob> {
  return (await get<Blob>(handle)) ?? new Blob();
}

export const browserFiles: DeviceFiles = {
  pickPhoto: () => pickFile('image/jpeg,image/png,image/webp'),
  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx,.xls'),
  async getPreviewUri(file) {
    const url = previewUrls.get(file.handle) ?? URL.createObjectURL(await readFile(file));
    previewUrls.set(file.handle, url);
    return url;
  },
  async createUploadBody(file) {
    const body = new FormData();
    body.append('file', await readFile(file), file.name);
    return body;
  },
  discardFile({ handle }) {
    URL.revokeObjectURL(previewUrls.get(handle) ?? '');
    previewUrls.delete(handle);
    return del(handle);
  },
  async saveFile(name, content) {
    const href = URL.createObjectURL(new Blob([content]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
