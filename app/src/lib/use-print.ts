import { useMutation } from '@tanstack/react-query';
import { printPage } from '@/platform/print';
import { toast } from '@/platform/toast';

/** Fetches a page and prints it, or sends it some other way. */
export function usePrint(fetchPage: () => Promise<{ html: string }>, send = printPage) {
  const print = useMutation({
    mutationFn: async () => send((await fetchPage()).html),
    onError: (error) => toast.error(error.message),
  });
  return { busy: print.isPending, onPress: () => print.mutate() };
}
