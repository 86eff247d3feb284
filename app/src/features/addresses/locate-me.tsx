import type { Point } from '@home-saree/domain/rules/eta';
import { t } from '@home-saree/domain/text';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { api } from '@/lib/api';
import { currentPosition } from '@/platform/location';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

const suggestions = 5;

/** The nearest PIN centre is often a neighbour's, so she is shown a few and chooses. */
export function LocateMe({ onConfirm }: { onConfirm: (pin: string, point: Point) => void }) {
  const locate = useMutation({
    async mutationFn() {
      const point = await currentPosition();
      if (typeof point === 'string') return point;
      const { items } = await api('GET /places', { query: point });
      return items.length > 0 ? { point, places: items.slice(0, suggestions) } : 'unavailable';
    },
  });
  const answer = locate.isError ? 'unavailable' : locate.data;
  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('addresses.location.use')}
        busy={locate.isPending}
        onPress={() => locate.mutate()}
      />
      {typeof answer === 'string' && <Notice message={t(`addresses.location.${answer}`)} />}
      {typeof answer === 'object' && (
        <Sheet
          open
          onClose={locate.reset}
          title={t('addresses.location.title')}
          footer={<Button variant="quiet" label={t('addresses.location.none')} onPress={locate.reset} />}
        >
          <Text tone="muted">{t('addresses.location.message')}</Text>
          <Stack gap="none">
            {answer.places.map(({ pin, locality, city }) => (
              <ListRow
                key={pin}
                icon={MapPin}
                title={t('addresses.location.option', { pin, locality })}
                detail={city}
                onPress={() => {
                  locate.reset();
                  onConfirm(pin, answer.point);
                }}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </Stack>
  );
}
