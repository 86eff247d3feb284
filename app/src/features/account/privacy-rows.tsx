import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import Download from 'lucide-react-native/icons/download';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { api } from '@/lib/api';
import { inHerLanguage } from '@/lib/language';
import { wipeSession } from '@/lib/session';
import { noToast, useAction } from '@/lib/use-action';
import { useDownload } from '@/lib/use-download';
import { openLink } from '@/platform/links';
import { serverUrl } from '@/platform/server-url';
import { toast } from '@/platform/toast';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { ListRow } from '@/ui/list-row';

export function PrivacyRows() {
  const [asking, setAsking] = useState(false);
  const download = useDownload(() => api('GET /me/data'));
  const remove = useAction('DELETE /me', {
    onError: noToast,
    onSuccess() {
      toast.success(t('account.deleted'));
      void wipeSession();
    },
  });
  return (
    <>
      <ListRow
        icon={Scale}
        title={t('account.policies')}
        onPress={() => openLink(inHerLanguage(serverUrl + pagePaths.policy('terms')))}
      />
      <ListRow icon={Download} title={t('account.download')} onPress={download.onPress} />
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('account.delete')}
        onPress={() => {
          remove.reset();
          setAsking(true);
        }}
      />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('account.deleteTitle')}
        message={t('account.deleteHelp')}
        confirmLabel={t('account.deleteForGood')}
        destructive
        busy={remove.isPending}
        error={remove.error?.message}
        onConfirm={() => remove.mutate({})}
      />
    </>
  );
}
