import type { AxiosInstance } from 'axios';
import { LIMITS } from '../../../domain/limits';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface MediaApi {
  /** Resolves to the image's path on the server. `onProgress` receives a fraction from 0 to 1. */
  uploadImage(
    body: FormData,
    onProgress?: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<string>;
  getImageUrl(path: string, size: 'thumbnail' | 'full'): string;
}

export function createMediaApi(http: AxiosInstance): MediaApi {
  return {
    async uploadImage(body, onProgress, signal) {
      const response = await http.postForm<{ url: string }>('/media', body, {
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
        onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
      });
      return response.data.url;
    },
    getImageUrl: (path, size) =>
      http.getUri({
        url: path,
        params: size === 'thumbnail' ? { w: LIMITS.thumbnailWidth } : undefined,
        allowAbsoluteUrls: false,
      }),
  };
}
