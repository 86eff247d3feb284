import { useMutation } from '@tanstack/react-query';
import { saveFile } from '@/platform/save-file';
import { toast } from '@/platform/toast';

/** Fetches a file and hands it over. */
export function useDownload(fetchFile: () => Promise<{ name: string; bytes: Uint8Array }>) {
  const download = useMutation({
    mutationFn: () => fetchFile().then(({ name, bytes }) => saveFile(name, bytes)),
    onError: (error) => toast.error(error.message),
  });
  return { busy: download.isPending, onPress: () => download.mutate() };
}
