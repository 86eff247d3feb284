import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { noToast, useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Field } from '@/ui/field';

export function GetHelp({ ownerId }: { ownerId: string }) {
  const [asking, setAsking] = useState(false);
  const [message, setMessage] = useState('');
  const send = useAction('POST /complaints', {
    onSuccess: () => {
      setAsking(false);
      setMessage('');
    },
    onError: noToast,
  });
  const isReady = message.trim() && [...message].length <= limits.noteChars;
  return (
    <>
      <Button variant="quiet" icon={LifeBuoy} label={t('help.action')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('help.action')}
        message={t('help.ask')}
        confirmLabel={t('help.send')}
        disabledReason={isReady ? undefined : t('help.need', { limit: limits.noteChars })}
        busy={send.isPending}
        error={send.error?.message}
        onConfirm={() => send.mutate({ body: { ownerId, message } })}
      >
        <Field label={t('help.message')} multiline value={message} onChangeText={setMessage} />
      </ConfirmDialog>
    </>
  );
}
