import { importLimits } from '@home-saree/domain/rules/imports';
import { formatMoment } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { useSelection } from '@/features/desk';
import { NotificationsButton } from '@/features/notifications';
import { useOfflineReason } from '@/lib/connection';
import { apiQuery } from '@/lib/queries';
import { noToast, useAction } from '@/lib/use-action';
import { pickFile } from '@/platform/pick-file';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { DownloadButton } from './download-button';

export function ImportStart() {
  const [, open] = useSelection();
  const offline = useOfflineReason();
  const recent = useQuery({ ...apiQuery('GET /imports'), staleTime: 0 }).data?.items ?? [];
  const upload = useAction('POST /imports', { onSuccess: ({ id }) => open(id), onError: noToast });

  async function choose() {
    const form = await pickFile();
    if (form) upload.mutate({ form });
  }

  return (
    <Screen
      title={td('imports.title')}
      actions={<NotificationsButton />}
      aside={
        <>
          <Section title={td('imports.template')} detail={td('imports.templateHelp')}>
            <DownloadButton label={td('imports.getTemplate')} route="GET /imports/template" format="xlsx" />
          </Section>
          <Section title={td('imports.export')} detail={td('imports.exportHelp')} gap="sm">
            {(['xlsx', 'csv'] as const).map((format) => (
              <DownloadButton
                key={format}
                label={td(`imports.exportAs.${format}`)}
                route="GET /imports/export"
                format={format}
              />
            ))}
          </Section>
        </>
      }
    >
      <Panel gap="lg" padding="xl">
        <Text>{td('imports.intro')}</Text>
        {upload.error && <Notice tone="danger" message={upload.error.message} />}
        <Button
          icon={FileUp}
          label={td('imports.choose')}
          busy={upload.isPending}
          disabledReason={offline}
          onPress={() => void choose()}
        />
        <Text variant="small" tone="muted">
          {upload.isPending
            ? td('imports.reading')
            : td('imports.limits', { megabytes: importLimits.fileBytes / 2 ** 20 })}
        </Text>
      </Panel>
      {recent.length > 0 && (
        <Section title={td('imports.recent')} gap="none">
          {recent.map(({ id, fileName, createdAt, status }) => (
            <ListRow
              key={id}
              title={fileName}
              detail={formatMoment(createdAt)}
              trailing={
                <Badge
                  label={td(`imports.statuses.${status}`)}
                  tone={status === 'done' ? 'success' : 'neutral'}
                />
              }
              onPress={() => open(id)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
