import { useMutation } from '@tanstack/react-query';
import { shareFile } from '@/platform/share';
import type { ApiFile } from '@taxi/client/http/client';
import { toastError } from '@/ui';

/** Fetches a file and hands it to the user. */
export const useDownload = <Input = void>(fetchFile: (input: Input) => Promise<ApiFile>) =>
  useMutation({
    async mutationFn(input: Input) {
      const { bytes, filename = 'download', contentType } = await fetchFile(input);
      await shareFile({ name: filename, mimeType: contentType.replace(/;.*/, ''), bytes });
    },
    onError: toastError,
  });
