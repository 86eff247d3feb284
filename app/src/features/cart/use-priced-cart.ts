import type { ListedSaree, SareeLine } from '@home-saree/domain/contract';
import { orderTotals, type Charges } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { toLine, useSavedSarees } from '@/features/sarees';
import { useOfflineReason } from '@/lib/connection';
import { shopQuery } from '@/lib/queries';
import { useCart } from './use-cart';

export interface PricedLine extends SareeLine {
  qty: number;
  saree: ListedSaree;
  problem?: 'withdrawn' | 'soldOut' | 'short';
}

export interface PricedCart {
  lines: PricedLine[];
  /** Of the pieces that can be bought. */
  totals: ReturnType<typeof orderTotals>;
  toFreeDeliveryPaise: number;
  /** Why she cannot check out, ready to show. */
  blockedReason?: string;
}

function problemOf(saree: ListedSaree, qty: number): PricedLine['problem'] {
  if (!saree.active) return 'withdrawn';
  if (saree.stock === 0) return 'soldOut';
  return qty > saree.stock ? 'short' : undefined;
}

function blockedReason(lines: PricedLine[]): string | undefined {
  if (lines.length === 0) return t('cart.empty');
  const line = lines.find(({ problem }) => problem);
  return line?.problem && t(`cart.blocked.${line.problem}`, { name: line.name });
}

function price(lines: PricedLine[], charges: Charges, offline: string | undefined): PricedCart {
  const available = lines.map((line) => ({ ...line, qty: Math.min(line.qty, line.saree.stock) }));
  const totals = orderTotals(available, charges);
  return {
    lines,
    totals,
    toFreeDeliveryPaise: totals.deliveryPaise > 0 ? charges.freeDeliveryFromPaise - totals.subtotalPaise : 0,
    blockedReason: offline ?? blockedReason(lines),
  };
}

/** A query for QueryView: the cart at today's prices and stock. */
export function usePricedCart() {
  const stored = useCart().lines;
  const sarees = useSavedSarees(stored.map((line) => line.copy));
  const shop = useQuery(shopQuery);
  const offline = useOfflineReason();

  const lines = stored.map(({ copy, qty }) => {
    const saree = sarees.latest(copy);
    return { ...toLine(saree), qty, saree, problem: problemOf(saree, qty) };
  });
  return {
    data: shop.data && price(lines, shop.data, offline),
    error: shop.error,
    fetchStatus: shop.fetchStatus,
    refetch: () => Promise.all([shop.refetch(), sarees.refetch()]),
  };
}
