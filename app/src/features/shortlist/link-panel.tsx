import type { Shortlist } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { useState } from 'react';
import { ShareButtons } from '@/features/sharing';
import { useAction } from '@/lib/use-action';
import { serverUrl } from '@/platform/server-url';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Panel } from '@/ui/panel';
import { Row } from '@/ui/row';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

const endings = { withdraw: 'DELETE /shortlist/link', startOver: 'DELETE /shortlist' } as const;

function Ending({ way }: { way: keyof typeof endings }) {
  const [asking, setAsking] = useState(false);
  const end = useAction(endings[way], { onSuccess: () => setAsking(false) });
  const label = t(`shortlist.${way}`);
  return (
    <>
      <Button variant="quiet" label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={label}
        message={t(`shortlist.${way}Help`)}
        confirmLabel={label}
        destructive
        busy={end.isPending}
        onConfirm={() => end.mutate({})}
      />
    </>
  );
}

export function LinkPanel({
  shortlist: { path, hidePrices },
  isMain,
}: {
  shortlist: Shortlist;
  isMain: boolean;
}) {
  const edit = useAction('PATCH /shortlist');
  const link = useAction('POST /shortlist/link');
  const variant = isMain ? 'primary' : 'secondary';
  return (
    <Panel tone="sunken">
      <Text variant="small" tone="muted">
        {t('shortlist.intro')}
      </Text>
      <SwitchRow
        label={t('shortlist.hidePrices')}
        value={hidePrices}
        disabled={edit.isPending}
        onChange={(hide) => edit.mutate({ body: { hidePrices: hide } })}
      />
      {path ? (
        <>
          <ShareButtons variant={variant} message={t('shortlist.message')} path={path} />
          <Text variant="caption" tone="muted" selectable>
            {serverUrl + path}
          </Text>
        </>
      ) : (
        <Button
          variant={variant}
          label={t('shortlist.makeLink')}
          busy={link.isPending}
          onPress={() => link.mutate({})}
        />
      )}
      <Row wrap gap="xs">
        {path ? <Ending way="withdraw" /> : <Ending way="startOver" />}
      </Row>
    </Panel>
  );
}
