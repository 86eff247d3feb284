import { t } from '@home-saree/domain/text';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmDialog } from '@/ui/confirm-dialog';

/** Asks before a screen with unsaved typing is left. */
export function LeaveGuard({ unsaved, onDiscard }: { unsaved: boolean; onDiscard: () => void }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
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
        onDiscard();
        navigation.dispatch(leaving);
      }}
    />
  );
}
