import type { ListedSaree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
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
      <Button variant="secondary" icon={Users} label={t('shortlist.ask')} href="/shortlist" />
    </Panel>
  );
}
