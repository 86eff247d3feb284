import { inIndia } from '@home-saree/domain/rules/india-time';
import { td } from '@home-saree/domain/text/desk';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { api } from '@/lib/api';
import { useNow } from '@/lib/clock';
import { useDownload } from '@/lib/use-download';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

export function MonthClose() {
  const [monthsAgo, setMonthsAgo] = useState(1);
  const month = inIndia(useNow()).subtract(monthsAgo, 'month');
  const download = useDownload(() =>
    api('GET /reports/month', { query: { month: month.format('YYYY-MM') } }),
  );
  return (
    <Section title={td('month.title')} detail={td('month.help')}>
      <Row gap="none">
        <IconButton
          icon={ChevronLeft}
          label={td('slots.pattern.lastMonth')}
          onPress={() => setMonthsAgo(monthsAgo + 1)}
        />
        <Button
          variant="secondary"
          icon={FileSpreadsheet}
          label={td('month.download', { month: month.format('MMM YYYY') })}
          {...download}
        />
        <IconButton
          icon={ChevronRight}
          label={td('slots.pattern.nextMonth')}
          disabled={monthsAgo === 0}
          onPress={() => setMonthsAgo(monthsAgo - 1)}
        />
      </Row>
    </Section>
  );
}
