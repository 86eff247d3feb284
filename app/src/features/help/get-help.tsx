import type { Complaint } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatMoment, t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactNode } from 'react';
import { apiList } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Field } from '@/ui/field';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';

const waiting = () => (
  <Text variant="label" tone="warning">
    {t('help.waiting')}
  </Text>
);

/** `unanswered` draws what stands in place of a reply. */
export function Complaints({
  ownerId,
  unanswered = waiting,
}: {
  ownerId: string;
  unanswered?: (complaint: Complaint) => ReactNode;
}) {
  return useQuery(apiList('GET /complaints', { query: { ownerId } })).data?.map((complaint) => (
    <Panel key={complaint.id} tone="sunken" gap="xs">
      <Text variant="label">{`${t('help.complaint', { number: complaint.number })} · ${formatMoment(complaint.createdAt)}`}</Text>
      <Text selectable>{complaint.message}</Text>
      {complaint.repliedAt ? (
        <>
          <Text variant="label" tone="success">
            {t('help.replied', { moment: formatMoment(complaint.repliedAt) })}
          </Text>
          <Text selectable>{complaint.reply}</Text>
        </>
      ) : (
        unanswered(complaint)
      )}
    </Panel>
  ));
}

export function GetHelp({ ownerId }: { ownerId: string }) {
  const [asking, setAsking] = useState(false);
  const [message, setMessage] = useState('');
  const send = useAction('POST /complaints', {
    onSuccess: () => (setAsking(false), setMessage('')),
    onError: () => undefined,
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
