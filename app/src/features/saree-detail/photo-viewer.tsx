import type { Photo } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { photoProps } from '@/lib/photo-url';
import { takesGestures, useDesktopInput } from '@/platform/zoom-view-input';
import { IconButton } from '@/ui/icon-button';
import { Picture } from '@/ui/picture';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { photoAspect, radius, space } from '@/ui/tokens';
import { useTouches } from './use-touches';
import { fitted, maxScale, moved, unzoomed, type Move, type Point } from './zoom';

const zoomStep = 1.6;
const doubleTapScale = 2.5;
const panStep = 80;

interface PhotoViewerProps {
  name: string;
  photos: readonly Photo[];
  index: number;
  onIndex: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({ name, photos, index, onIndex, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const [zoom, setZoom] = useState(unzoomed);
  const [aspect, setAspect] = useState(photoAspect);
  const picture = fitted(aspect, frame);
  const zoomed = zoom.scale > 1;
  const position = { name, number: index + 1, total: photos.length };

  const move = (by: Move) => setZoom((now) => moved(now, by, picture, frame));
  const pan = (to: Point) => move({ from: { x: 0, y: 0 }, to });
  const zoomIn = () => move({ factor: zoomStep });
  const zoomOut = () => move({ factor: 1 / zoomStep });
  function turn(step: number) {
    if (!photos[index + step]) return;
    setZoom(unzoomed);
    onIndex(index + step);
  }

  const touches = useTouches({
    onMove: move,
    onDoubleTap: (from) => (zoomed ? setZoom(unzoomed) : move({ factor: doubleTapScale, from })),
    onSwipe: (step) => zoomed || turn(step),
  });
  const keys: Record<string, () => void> = {
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    ArrowLeft: () => (zoomed ? pan({ x: panStep, y: 0 }) : turn(-1)),
    ArrowRight: () => (zoomed ? pan({ x: -panStep, y: 0 }) : turn(1)),
    ArrowUp: () => pan({ x: 0, y: panStep }),
    ArrowDown: () => pan({ x: 0, y: -panStep }),
  };
  useDesktopInput({ onWheel: (factor, from) => move({ factor, from }), onKey: (key) => keys[key]?.() });

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={onClose}>
      <View {...touches} style={[styles.stage, takesGestures]}>
        <View
          role="img"
          accessible
          aria-label={t('catalog.gallery.photo', position)}
          style={[picture, styles.picture, { transform }]}
        >
          {/* The size that she was just looking at shows until the largest arrives. */}
          {(['page', 'zoom'] as const).map((size) => (
            <Picture
              key={`${index} ${size}`}
              uri={photoProps(photos[index], size).uri}
              fullSize
              onLoad={(loaded) => setAspect(loaded.width / loaded.height)}
            />
          ))}
        </View>
      </View>
      <View style={[styles.controls, { top: insets.top + space.md, right: insets.right + space.md }]}>
        <IconButton icon={X} label={t('ui.close')} onPress={onClose} />
      </View>
      <Row gap="none" style={[styles.controls, styles.centred, { bottom: insets.bottom + space.lg }]}>
        <IconButton
          icon={ZoomOut}
          label={t('catalog.gallery.zoomOut')}
          disabled={!zoomed}
          onPress={zoomOut}
        />
        <IconButton
          icon={ChevronLeft}
          label={t('catalog.gallery.previous')}
          disabled={index === 0}
          onPress={() => turn(-1)}
        />
        <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.5}>
          {t('catalog.gallery.position', position)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('catalog.gallery.next')}
          disabled={index === photos.length - 1}
          onPress={() => turn(1)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('catalog.gallery.zoomIn')}
          disabled={zoom.scale === maxScale}
          onPress={zoomIn}
        />
      </Row>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.ground,
  },
  picture: { pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  centred: { alignSelf: 'center' },
}));
