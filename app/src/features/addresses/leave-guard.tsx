import { t } from '@home-saree/domain/text';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { warnBeforeUnload } from '@/platform/unload-warning';
import { ConfirmDialog } from '@/ui/confirm-dialog';

/** Asks before a screen with unsaved typing is left. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useEffect(() => (unsaved ? warnBeforeUnload() : undefined), [unsaved]);
  if (!leaving) return null;
  return (
    <ConfirmDialog
      open
      onClose={() => setLeaving(undefined)}
      title={t('addresses.leave.title')}
      message={t('addresses.leave.message')}
      confirmLabel={t('addresses.leave.confirm')}
      cancelLabel={t('addresses.leave.cancel')}
      destructive
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
    />
  );
}
