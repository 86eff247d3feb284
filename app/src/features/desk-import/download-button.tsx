import Download from 'lucide-react-native/icons/download';
import { api } from '@/lib/api';
import { useDownload } from '@/lib/use-download';
import { Button } from '@/ui/button';

interface DownloadButtonProps {
  label: string;
  route: 'GET /imports/template' | 'GET /imports/export';
  format: 'xlsx' | 'csv';
}

export function DownloadButton({ label, route, format }: DownloadButtonProps) {
  const download = useDownload(() => api(route, { query: { format } }));
  return <Button variant="secondary" icon={Download} label={label} {...download} />;
}
