import type { Saree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { queuePhotos, UploadList } from '@/features/desk-photos';
import { useOfflineReason } from '@/lib/connection';
import { photoProps } from '@/lib/photo-url';
import { useAction } from '@/lib/use-action';
import { pickPhotos } from '@/platform/pick-photos';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { IconButton } from '@/ui/icon-button';
import { Photo } from '@/ui/photo';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';

export function SareePhotos({ saree: { id, sku, photos } }: { saree: Saree }) {
  const [removing, setRemoving] = useState<string>();
  const change = useAction('PATCH /sarees/:id');
  const remove = useAction('DELETE /sarees/:id/images/:photoId', { onSuccess: () => setRemoving(undefined) });
  const room = limits.photosPerSaree - photos.length;
  const add = {
    label: td('sarees.photos.add'),
    icon: ImagePlus,
    disabledReason:
      useOfflineReason() ??
      (room > 0 ? undefined : t('refusals.photo_limit', { limit: limits.photosPerSaree })),
    onPress: () =>
      void pickPhotos(room).then((picked) =>
        queuePhotos(picked.map((photo) => ({ photo, saree: { sareeId: id, sku } }))),
      ),
  };

  return (
    <Section
      title={td('sarees.photos.title')}
      detail={photos.length > 0 ? undefined : td('sarees.photos.none')}
      action={add}
    >
      <Row wrap gap="sm" align="flex-start">
        {photos.map((photo, index) => (
          <Stack key={photo.id} gap="none">
            <Photo
              {...photoProps(photo, 'thumb')}
              alt={td('sarees.photos.nth', { number: index + 1 })}
              width={96}
            />
            <Row gap="none">
              <IconButton
                icon={Star}
                filled={index === 0}
                label={td('sarees.photos.makeFirst', { number: index + 1 })}
                onPress={() => change.mutate({ params: { id }, body: { firstPhotoId: photo.id } })}
              />
              <IconButton
                icon={Trash}
                label={td('sarees.photos.remove', { number: index + 1 })}
                onPress={() => setRemoving(photo.id)}
              />
            </Row>
          </Stack>
        ))}
      </Row>
      <UploadList sareeId={id} />
      <ConfirmDialog
        open={removing !== undefined}
        onClose={() => setRemoving(undefined)}
        title={td('sarees.photos.removeTitle')}
        confirmLabel={td('records.confirm')}
        destructive
        busy={remove.isPending}
        onConfirm={() => removing && remove.mutate({ params: { id, photoId: removing } })}
      />
    </Section>
  );
}
