import type { ListedSaree } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import type { StatusTone } from '@/ui/tokens';

const fewUpTo = 3;

export function stockWords({ active, stock }: ListedSaree): { label: string; tone: StatusTone } {
  if (!active) return { label: t('catalog.stock.withdrawn'), tone: 'neutral' };
  if (stock === 0) return { label: t('catalog.stock.soldOut'), tone: 'neutral' };
  if (stock <= fewUpTo) return { label: t('catalog.stock.few', { count: stock }), tone: 'warning' };
  return { label: t('catalog.stock.plenty'), tone: 'success' };
}

export const votesLine = (voters: string[]) =>
  `${t('pages.shortlist.votes', { count: voters.length })}: ${voters.join(', ')}`;
