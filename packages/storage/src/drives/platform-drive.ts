import { driveApi, MAX_DRIVE_FILE_BYTES, platformFileSchema } from '@reader/core';
import { StorageError } from '../errors.ts';
import { parseJson } from '../http/http.ts';
import type { Drive } from '../remote.ts';
import { apiClient, type DriveAccess } from './api-client.ts';

/** The app's own backend: one flat folder, whose paths are file ids. */
export function platformDrive(access: DriveAccess): Drive {
  const api = apiClient(access, 'Bearer');
  const urlOf = (id: string): string => access.origin + driveApi.filePath(id);
  return {
    async listFiles(_folder, signal) {
      const { files } = await api.get(access.origin + driveApi.list.path, driveApi.list.output, signal);
      return files.map(({ id, name, size }) => ({ name, path: id, kind: 'file', size }));
    },
    download: (id, to, transfer = {}) => api.download(urlOf(id), to, transfer),
    async upload(from, name, transfer = {}) {
      if ((await from.size()) > MAX_DRIVE_FILE_BYTES) throw new StorageError('too-large');
      const reply = await api.upload('POST', access.origin + driveApi.uploadPath(name), from, transfer);
      const { id, size, sha256 } = parseJson(reply, platformFileSchema);
      return { path: id, size, checksum: { algorithm: 'sha256', value: sha256 } };
    },
    remove: (id) => api.removeWith({ method: 'DELETE', url: urlOf(id) }),
  };
}
