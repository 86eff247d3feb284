import { useMutation } from '@tanstack/react-query';
import { printPage } from '@/platform/print';
import { toast } from '@/platform/toast';

/** Fetches a page and prints it. */
export function usePrint(fetchPage: () => Promise<{ html: string }>) {
  const print = useMutation({
    mutationFn: async () => printPage((await fetchPage()).html),
    onError: (error) => toast.error(error.message),
  });
  return { busy: print.isPending, onPress: () => print.mutate() };
}
