import { t } from '@home-saree/domain/text';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useUnsentSteps } from '@/features/step-queue';
import { signOut } from '@/lib/session';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { ListRow } from '@/ui/list-row';
import { SwitchRow } from '@/ui/switch-row';

export function SignOutRow({ warning }: { warning: string }) {
  const [asking, setAsking] = useState(false);
  const [everywhere, setEverywhere] = useState(false);
  const count = useUnsentSteps().length;
  const leave = useMutation({ mutationFn: signOut });
  return (
    <>
      <ListRow icon={LogOut} title={t('account.signOut')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('account.signOutTitle')}
        message={count > 0 ? t('account.signOutUnsent', { count }) : warning}
        confirmLabel={t('account.signOut')}
        cancelLabel={t('account.staySignedIn')}
        busy={leave.isPending}
        error={leave.error?.message}
        onConfirm={() => leave.mutate({ everywhere })}
      >
        <SwitchRow
          label={t('account.signOutEverywhere')}
          detail={t('account.signOutEverywhereHelp')}
          value={everywhere}
          onChange={setEverywhere}
        />
      </ConfirmDialog>
    </>
  );
}
