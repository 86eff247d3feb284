import { t } from '@home-saree/domain/text';
import { updateUser } from '@/lib/session';
import { useUser } from '@/lib/session-state';
import { useAction } from '@/lib/use-action';
import { askToNotify } from '@/platform/notify';
import { SwitchRow } from '@/ui/switch-row';

export function OffersSwitch() {
  const saved = useUser()?.offersOptIn ?? false;
  const save = useAction('PATCH /me', {
    onSuccess(user) {
      updateUser(user);
      if (user.offersOptIn) void askToNotify();
    },
  });
  // It moves at once, and goes back by itself when the write is refused.
  const asked = save.isPending ? save.variables.body?.offersOptIn : undefined;
  return (
    <SwitchRow
      label={t('notifications.offers')}
      detail={t('notifications.offersDetail')}
      value={asked ?? saved}
      onChange={(offersOptIn) => save.mutate({ body: { offersOptIn } })}
    />
  );
}
