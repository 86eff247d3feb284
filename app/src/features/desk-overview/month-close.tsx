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
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

function useMonthDownload(month: string) {
  return useDownload(() => api('GET /reports/month', { query: { month } }));
}

export function MonthClose() {
  const [open, setOpen] = useState(false);
  const [monthsAgo, setMonthsAgo] = useState(1);
  const today = inIndia(useNow());
  const month = today.subtract(monthsAgo, 'month');
  const download = useMonthDownload(month.format('YYYY-MM'));
  const downloadSoFar = useMonthDownload(today.format('YYYY-MM'));
  return (
    <>
      <Button
        variant="quiet"
        icon={FileSpreadsheet}
        label={td('month.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={td('month.title')}>
        <Text>{td('month.help')}</Text>
        <Row gap="none">
          <IconButton
            icon={ChevronLeft}
            label={td('slots.pattern.lastMonth')}
            onPress={() => setMonthsAgo(monthsAgo + 1)}
          />
          <Button grow label={td('month.download', { month: month.format('MMM YYYY') })} {...download} />
          <IconButton
            icon={ChevronRight}
            label={td('slots.pattern.nextMonth')}
            disabled={monthsAgo === 0}
            onPress={() => setMonthsAgo(monthsAgo - 1)}
          />
        </Row>
        {monthsAgo > 0 && <Button variant="secondary" label={td('month.soFar')} {...downloadSoFar} />}
      </Sheet>
    </>
  );
}
