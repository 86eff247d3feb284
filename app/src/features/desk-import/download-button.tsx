import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { api } from '@/lib/api';
import { saveFile } from '@/platform/save-file';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';

interface DownloadButtonProps {
  label: string;
  route: 'GET /imports/template' | 'GET /imports/export';
  format: 'xlsx' | 'csv';
}

export function DownloadButton({ label, route, format }: DownloadButtonProps) {
  const download = useMutation({
    async mutationFn() {
      const { name, bytes } = await api(route, { query: { format } });
      await saveFile(name, bytes);
    },
    onError: (error) => toast.error(error.message),
  });
  return (
    <Button
      variant="secondary"
      icon={Download}
      label={label}
      busy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
