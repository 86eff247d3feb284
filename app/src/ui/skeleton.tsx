import { t } from '@home-saree/domain/text';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Pulse } from './pulse';
import { Row } from './row';
import { Stack } from './stack';
import { useTheme } from './theme';
import { photoAspect, radius } from './tokens';
import { useReducedMotion } from './use-reduced-motion';

export function Skeleton({
  width = '100%',
  aspectRatio,
  height = aspectRatio ? undefined : 16,
}: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio'>) {
  const { colours } = useTheme();
  return (
    <View style={{ width, height, aspectRatio, borderRadius: radius.sm, backgroundColor: colours.sunken }} />
  );
}

/** Pulses the skeletons inside it together, and tells screen readers that something is loading. */
export function SkeletonGroup({ children, still }: { children: ReactNode; still?: boolean }) {
  return (
    <Pulse
      role="progressbar"
      aria-label={t('ui.loading')}
      accessible
      still={useReducedMotion() || Boolean(still)}
    >
      <Stack gap="xl">{children}</Stack>
    </Pulse>
  );
}

const repeat = (count: number, draw: (key: number) => ReactNode) =>
  Array.from({ length: count }, (_, key) => draw(key));

export function SkeletonRows({ count = 4, photo }: { count?: number; photo?: boolean }) {
  return (
    <SkeletonGroup>
      {repeat(count, (key) => (
        <Row key={key}>
          {photo && <Skeleton width={60} aspectRatio={photoAspect} />}
          <Stack gap="sm" grow>
            <Skeleton width="70%" height={18} />
            <Skeleton width="45%" height={14} />
          </Stack>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

interface SkeletonCardsProps {
  columns?: number;
  rows?: number;
  /** For those that wait out of sight, where pulsing would only drain the battery. */
  still?: boolean;
}

export function SkeletonCards({ columns = 2, rows = 2, still }: SkeletonCardsProps) {
  return (
    <SkeletonGroup still={still}>
      {repeat(rows, (row) => (
        <Row key={row}>
          {repeat(columns, (column) => (
            <Stack key={column} gap="sm" grow>
              <Skeleton aspectRatio={photoAspect} />
              <Skeleton width="85%" />
              <Skeleton width="40%" />
            </Stack>
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}
