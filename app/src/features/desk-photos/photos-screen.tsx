import type { TaggedSaree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { ScanButton, useTagLookUp } from '@/features/desk';
import { SareeRow } from '@/features/sarees';
import { PhotoDrop } from '@/platform/photo-drop';
import { pickPhotos } from '@/platform/pick-photos';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { useTheme } from '@/ui/theme';
import { useLayout } from '@/ui/use-layout';
import { Labels } from './labels';
import { matchPhotos } from './match-photos';
import { UploadList } from './upload-list';
import { queuePhotos } from './upload-queue';

// More than a folder of a whole shop's photos holds.
const mostPicked = 100_000;

function ManyAtOnce() {
  const { colours } = useTheme();
  const { wide } = useLayout();
  const match = useMutation({ mutationFn: matchPhotos, onSuccess: queuePhotos });
  return (
    <Section title={td('tags.photos.many')} detail={td('tags.photos.manyHelp')}>
      {wide && <PhotoDrop label={td('tags.photos.drop')} colour={colours.muted} onDrop={match.mutate} />}
      <Button
        variant="secondary"
        icon={ImagePlus}
        label={td('tags.photos.choose')}
        busy={match.isPending}
        onPress={() => void pickPhotos(mostPicked).then(match.mutate)}
      />
      {match.error && (
        <Notice
          tone="danger"
          message={match.error.message}
          action={{ label: t('ui.retry'), onPress: () => match.mutate(match.variables) }}
        />
      )}
    </Section>
  );
}

function OneAtATime() {
  const [code, setCode] = useState('');
  const [saree, setSaree] = useState<TaggedSaree>();
  const tag = useTagLookUp(setSaree);
  const lookUp = (text: string) => {
    setCode(text);
    setSaree(undefined);
    if (text.trim()) tag.mutate(text);
  };
  const room = limits.photosPerSaree - (saree?.photoCount ?? 0);

  async function pick() {
    const photos = await pickPhotos(room);
    queuePhotos(photos.map((photo) => ({ photo, saree })));
    if (photos.length > 0) lookUp('');
  }
  return (
    <Section title={td('tags.photos.oneByOne')} detail={td('tags.photos.oneByOneHelp')}>
      <Row gap="xs" align="flex-end">
        <Field
          grow
          label={td('tags.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => lookUp(code)}
        />
        <ScanButton onScan={lookUp} />
        <Button
          variant="secondary"
          label={td('tags.photos.find')}
          busy={tag.isPending}
          onPress={() => lookUp(code)}
        />
      </Row>
      {tag.error && <Notice tone="danger" message={tag.error.message} />}
      {saree && (
        <>
          <SareeRow
            line={saree}
            detail={`${saree.sku} · ${td('tags.photos.has', { count: saree.photoCount })}`}
          />
          <Button
            icon={ImagePlus}
            label={td('tags.photos.pick')}
            disabledReason={
              room > 0 ? undefined : t('refusals.photo_limit', { limit: limits.photosPerSaree })
            }
            onPress={() => void pick()}
          />
        </>
      )}
    </Section>
  );
}

export function PhotosScreen() {
  return (
    <Screen title={td('tags.photos.title')} back aside={<Labels />}>
      <OneAtATime />
      <ManyAtOnce />
      <UploadList />
    </Screen>
  );
}
