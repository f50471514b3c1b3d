import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getErrorCode } from '@vanity/server/db/connection-errors';
import type { PhotoStore } from '@vanity/server/ports';

export function createDirectoryPhotoStore(directory: string): PhotoStore {
  const getPath = (id: string) => path.join(directory, `${id}.jpg`);
  return {
    async savePhoto(id, content) {
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(getPath(id), content, { flush: true });
    },
    async readPhoto(id) {
      try {
        return await readFile(getPath(id));
      } catch (error) {
        if (getErrorCode(error) === 'ENOENT') return null;
        throw error;
      }
    },
    deletePhoto: (id) => rm(getPath(id), { force: true }),
  };
}
