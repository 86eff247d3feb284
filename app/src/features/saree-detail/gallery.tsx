import type { ListedSaree } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { photoProps } from '@/lib/photo-url';
import { AfterFirstFrame } from '@/ui/after-first-frame';
import { Icon } from '@/ui/icon';
import { Photo } from '@/ui/photo';
import { Picture } from '@/ui/picture';
import { Pressable } from '@/ui/pressable';
import { Row } from '@/ui/row';
import { makeStyles } from '@/ui/theme';
import { photoAspect, radius, space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { PhotoViewer } from './photo-viewer';

const thumbWidth = 64;

/** `width` is the main picture's. When wide, thumbnails stand to its left; a phone shows dots. */
export function Gallery({ saree: { name, photos }, width }: { saree: ListedSaree; width: number }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const pages = useRef<ScrollView>(null);
  const [scrolledTo, setScrolledTo] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  // The shop may remove a photo while she looks at it.
  const index = Math.min(scrolledTo, photos.length - 1);
  const height = width / photoAspect;

  function show(wanted: number) {
    setScrolledTo(wanted);
    pages.current?.scrollTo({ x: wanted * width, animated: false });
  }

  const page = (at: number) => (
    <Pressable
      aria-label={t('catalog.gallery.enlarge', { number: at + 1, total: photos.length })}
      feedback="fade"
      onPress={() => setEnlarged(true)}
      style={styles.page}
    >
      {/* The grid's picture is already on the device, so it shows until the sharper one arrives. */}
      <Photo {...photoProps(photos[at], 'grid')} alt="" width={width} />
      {Math.abs(at - index) <= 1 && <Picture uri={photoProps(photos[at], 'page').uri} />}
    </Pressable>
  );

  if (photos.length === 0) return <Photo alt="" width={width} />;
  return (
    <Row align="flex-start">
      {wide && photos.length > 1 && (
        <ScrollView style={{ height, flexGrow: 0 }} contentContainerStyle={{ gap: space.sm }}>
          {photos.map((photo, at) => (
            <Pressable
              key={photo.id}
              aria-label={t('catalog.gallery.show', { number: at + 1 })}
              aria-current={at === index}
              feedback="fade"
              onPress={() => show(at)}
              style={[styles.thumb, at === index && styles.thumbShown]}
            >
              <Photo {...photoProps(photo, 'thumb')} alt="" width={thumbWidth} />
            </Pressable>
          ))}
        </ScrollView>
      )}
      <View style={{ width, height }}>
        <ScrollView
          ref={pages}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setScrolledTo(Math.round(Math.max(0, nativeEvent.contentOffset.x) / width))
          }
        >
          {photos.map((photo, at) => (
            // Every page has its room from the first frame, or an early swipe would have nowhere to go.
            <View key={photo.id} style={{ width, height }}>
              {at === 0 ? page(at) : <AfterFirstFrame>{page(at)}</AfterFirstFrame>}
            </View>
          ))}
        </ScrollView>
        <AfterFirstFrame>
          {!wide && photos.length > 1 && (
            <Row gap="sm" padding="sm" style={[styles.overlay, styles.dots]}>
              {photos.map((photo, at) => (
                <View key={photo.id} style={[styles.dot, at === index && styles.dotShown]} />
              ))}
            </Row>
          )}
          <View style={[styles.overlay, styles.hint]}>
            <Icon icon={ZoomIn} size={20} />
          </View>
        </AfterFirstFrame>
      </View>
      {enlarged && (
        <PhotoViewer
          name={name}
          photos={photos}
          index={index}
          onIndex={show}
          onClose={() => setEnlarged(false)}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  page: { outlineOffset: -space.xs },
  thumb: {
    padding: space.xxs,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  thumbShown: { borderColor: colours.primary },
  overlay: {
    position: 'absolute',
    bottom: space.md,
    borderRadius: space.xl,
    backgroundColor: colours.surface,
    pointerEvents: 'none',
  },
  dots: { alignSelf: 'center' },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colours.outline },
  dotShown: { width: 16, backgroundColor: colours.primary },
  hint: { right: space.md, padding: space.sm },
}));
