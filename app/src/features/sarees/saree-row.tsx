import type { SareeLine } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { photoProps } from '@/lib/photo-url';
import { ListRow } from '@/ui/list-row';
import { Photo } from '@/ui/photo';
import { Row } from '@/ui/row';

interface SareeRowProps {
  line: Pick<SareeLine, 'name' | 'pricePaise' | 'photo'>;
  /** Replaces the price beneath the name. */
  detail?: string;
  /** It may hold a control only when there is no `href`. */
  right?: ReactNode;
  href?: Href;
  /** Badges beneath the detail. */
  children?: ReactNode;
}

/** It draws its own hairline, so rows go in a Stack with no gap. */
export function SareeRow({
  line,
  detail = formatRupees(line.pricePaise),
  right,
  href,
  children,
}: SareeRowProps) {
  return (
    <ListRow
      title={line.name}
      detail={detail}
      leading={<Photo {...photoProps(line.photo, 'thumb')} alt="" width={60} />}
      trailing={right}
      href={href}
    >
      {children && <Row wrap>{children}</Row>}
    </ListRow>
  );
}
