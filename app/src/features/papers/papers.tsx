import type { Paper } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { formatDay, t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { api } from '@/lib/api';
import { apiList } from '@/lib/queries';
import { usePrint } from '@/lib/use-print';
import { sharePage } from '@/platform/print';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

function PaperRow({ paper: { id, kind, number, issuedOn, totalPaise } }: { paper: Paper }) {
  const fetchPage = () => api('GET /documents/:id', { params: { id } });
  const print = usePrint(fetchPage);
  const share = usePrint(fetchPage, async (html) => sharePage?.(html, number.replaceAll('/', '-')));
  const name = `${t(`papers.kinds.${kind}`)} ${number}`;
  return (
    <ListRow
      title={`${t(`papers.kinds.${kind}`)} · ${formatRupees(totalPaise)}`}
      detail={[number, formatDay(issuedOn, 'D MMM YYYY')].join(' · ')}
      trailing={
        <Row gap="none">
          <Button
            variant="quiet"
            icon={Printer}
            label={t('papers.open')}
            aria-label={t('papers.print', { name })}
            {...print}
          />
          {sharePage && (
            <IconButton
              icon={Share2}
              label={t('papers.share', { name })}
              disabled={share.busy}
              onPress={share.onPress}
            />
          )}
        </Row>
      }
    />
  );
}

/** The papers of one order or visit. With none, it draws nothing. */
export function Papers({ ownerId }: { ownerId: string }) {
  const papers = useQuery(apiList('GET /documents', { query: { ownerId } })).data;
  if (!papers?.length) return null;
  return (
    <Section title={t('papers.title')} gap="none">
      {papers.map((paper) => (
        <PaperRow key={paper.id} paper={paper} />
      ))}
    </Section>
  );
}
