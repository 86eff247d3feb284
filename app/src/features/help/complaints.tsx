import type { Complaint } from '@home-saree/domain/contract';
import { formatMoment, t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { apiList } from '@/lib/queries';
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
