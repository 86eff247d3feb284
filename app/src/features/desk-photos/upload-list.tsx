import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useAtom } from 'jotai';
import { Badge } from '@/ui/badge';
import { Bar } from '@/ui/bar';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { retry, uploadsAtom, type Upload } from './upload-queue';

const rowsShown = 50;
// What needs her comes first.
const states = ['failed', 'sending', 'waiting', 'sent'] as const;
const tones = { failed: 'danger', sending: 'info', waiting: 'neutral', sent: 'success' } as const;

function UploadRow({ upload }: { upload: Upload }) {
  const { photo, saree, state, error } = upload;
  return (
    <ListRow
      title={photo.name}
      detail={saree ? [saree.sku, error].filter(Boolean).join(' · ') : td('tags.photos.unmatched')}
      trailing={
        state === 'failed' && saree ? (
          <Button
            variant="secondary"
            label={t('ui.retry')}
            aria-label={`${t('ui.retry')}: ${photo.name}`}
            onPress={() => retry([upload])}
          />
        ) : (
          <Badge tone={tones[state]} label={td(`tags.photos.states.${state}`)} />
        )
      }
    />
  );
}

/** Every photo with the progress of them all, or only what is still unsent of one saree's. */
export function UploadList({ sareeId }: { sareeId?: string }) {
  const [uploads, setUploads] = useAtom(uploadsAtom);
  const inState = (state: Upload['state']) => uploads.filter((upload) => upload.state === state);
  if (sareeId) {
    return uploads
      .filter(({ saree, state }) => saree?.sareeId === sareeId && state !== 'sent')
      .map((upload) => <UploadRow key={upload.id} upload={upload} />);
  }
  if (uploads.length === 0) return null;

  const sent = inState('sent').length;
  const isBusy = sent + inState('failed').length < uploads.length;
  const retriable = inState('failed').filter(({ saree }) => saree);
  return (
    <Stack gap="sm">
      <Text variant="strong" role="status">
        {td('tags.photos.progress', { sent, total: uploads.length })}
      </Text>
      <Bar share={sent / uploads.length} />
      {isBusy && <Text tone="muted">{td('tags.photos.stay')}</Text>}
      <Row wrap gap="sm">
        {retriable.length > 1 && (
          <Button variant="secondary" label={td('tags.photos.retryAll')} onPress={() => retry(retriable)} />
        )}
        {!isBusy && <Button variant="quiet" label={td('tags.photos.clear')} onPress={() => setUploads([])} />}
      </Row>
      <Stack gap="none">
        {states
          .flatMap(inState)
          .slice(0, rowsShown)
          .map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
      </Stack>
      {uploads.length > rowsShown && (
        <Text tone="muted">{td('tags.photos.more', { count: uploads.length - rowsShown })}</Text>
      )}
    </Stack>
  );
}
