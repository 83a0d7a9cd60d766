import { type AxiosProgressEvent, isAxiosError } from 'axios';
import attempt from 'lodash/attempt';

import type { Files, LocalFile } from '@/platform/files';

/** A file of 50 MB needs far longer than other requests. */
const TRANSFER_TIMEOUT_MS = 10 * 60 * 1000;
const DOWNLOAD_OPTIONS = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS } as const;

/** Calls a generated function with `options` spread into it. */
export type Download = (options: typeof DOWNLOAD_OPTIONS) => Promise<{ data: unknown }>;

export async function downloadContent(download: Download): Promise<ArrayBuffer> {
  try {
    return (await download(DOWNLOAD_OPTIONS)).data as ArrayBuffer;
  } catch (error) {
    // A problem arrives as bytes too.
    if (isAxiosError<unknown>(error) && error.response) {
      const content = error.response.data as ArrayBuffer;
      error.response.data = attempt((): unknown => JSON.parse(new TextDecoder().decode(content)));
    }
    throw error;
  }
}

/** Returns the options that make a generated multipart call send `file` and `fields`. Progress is 0 to 1. */
export function buildUploadOptions<Fields extends Record<string, string | undefined>>(
  files: Files,
  file: LocalFile,
  fields: Fields,
  onProgress?: (fraction: number) => void,
) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  files.appendFile(form, 'file', file);
  return {
    // The generated serializer would send a file's uri as text, so the body only satisfies the generated type.
    body: { ...fields, file: file as unknown as Blob },
    bodySerializer: () => form,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress?.(progress),
  };
}
