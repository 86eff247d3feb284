import type { ListedSaree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import type { ReactNode } from 'react';
import { Panel } from '@/ui/panel';
import { SuitcaseMeter } from '@/ui/suitcase-meter';
import { Text } from '@/ui/text';

const pieces = limits.suitcasePieces;

export function WishedSuitcase({ wishes, children }: { wishes: ListedSaree[]; children?: ReactNode }) {
  const available = wishes.filter((saree) => saree.stock > 0);
  const fullness =
    available.length < pieces ? 'filling' : available.length > pieces ? 'overflowing' : 'filled';
  return (
    <Panel tone="sunken">
      <SuitcaseMeter
        colours={available.slice(0, pieces).map((saree) => saree.photos[0]?.placeholder)}
        capacity={pieces}
        caption={t(`catalog.wishes.${fullness}`, { pieces })}
      />
      <Text variant="caption" tone="muted">
        {t('catalog.wishes.notReserved')}
      </Text>
      {children}
    </Panel>
  );
}
