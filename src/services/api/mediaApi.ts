import type { AxiosProgressEvent } from 'axios';
import { generatedApi, type UploadMediaApiResponse } from './generatedApi';

// Enough for 10 MB at 150 kbit/s.
const UPLOAD_TIMEOUT_MS = 600_000;

interface UploadRequest {
  formData: FormData;
  onProgress?: (fraction: number) => void;
}

/** The generated `uploadMedia` endpoint sends JSON and reports no progress. */
export const mediaApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    uploadMediaForm: build.mutation<UploadMediaApiResponse, UploadRequest>({
      query: ({ formData, onProgress }) => ({
        url: '/media',
        method: 'POST',
        body: formData,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress?.(progress),
      }),
    }),
  }),
});
