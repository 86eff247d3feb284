import type { Point } from '@home-saree/domain/rules/eta';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { shopQuery } from '@/lib/queries';
import { hasOwnStreets } from '@/platform/map';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { AreaMap } from './area-map';

interface DoorPinProps {
  value: Point | null;
  onChange: (point: Point | null) => void;
  pinCentre: Point | null;
}

export function DoorPin({ value, onChange, pinCentre }: DoorPinProps) {
  const { wide } = useLayout();
  const [asked, setAsked] = useState(false);
  const hasTiles = Boolean(useQuery(shopQuery).data?.mapTiles);
  const centre = pinCentre ?? value;
  // On a phone a map catches the scrolling thumb, so it waits to be asked for.
  if (!centre || !(value || asked || wide)) {
    return (
      <Button
        variant="secondary"
        icon={MapPinPlus}
        label={t('addresses.map.add')}
        disabledReason={centre ? null : t('addresses.map.needsPin')}
        onPress={() => setAsked(true)}
      />
    );
  }
  return (
    <Stack gap="sm">
      <AreaMap
        centre={centre}
        pins={value ? [{ ...value, id: 'door', kind: 'home', label: t('addresses.map.door') }] : []}
        label={t('addresses.map.pickLabel')}
        height={wide ? 320 : 240}
        onPick={onChange}
      />
      <Row justify="space-between" gap="none" wrap>
        <Text variant="small" tone="muted">
          {t(value ? 'addresses.map.picked' : 'addresses.map.pickHint')}
        </Text>
        {value && <Button variant="quiet" label={t('addresses.map.remove')} onPress={() => onChange(null)} />}
      </Row>
      {!hasOwnStreets && !hasTiles && (
        <Text variant="small" tone="muted">
          {t('addresses.map.noStreets')}
        </Text>
      )}
    </Stack>
  );
}
