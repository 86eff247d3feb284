import type { Policy } from '@home-saree/domain/contract';
import { pagePaths, policyNames, type PolicyName } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { useAtom } from 'jotai';
import { useState } from 'react';
import { StepDialog } from '@/features/desk';
import { useOfflineReason } from '@/lib/connection';
import { deviceAtom } from '@/lib/device-state';
import { apiList } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { openLink } from '@/platform/links';
import { serverUrl } from '@/platform/server-url';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

/** Unsaved wording outlasts a look at another page. */
const draftsAtom = deviceAtom<Partial<Record<PolicyName, string>>>('policy-drafts', {});

function Editor({ policy: { name, isEdited, ...saved } }: { policy: Policy }) {
  const [drafts, setDrafts] = useAtom(draftsAtom);
  const edit = (text?: string) => setDrafts((all) => ({ ...all, [name]: text }));
  const text = drafts[name] ?? saved.text;
  const offline = useOfflineReason();
  const save = useAction('POST /shop/policies', { onSuccess: () => toast.success(td('shell.saved')) });
  return (
    <>
      <Field
        label={td('setUp.pages.text')}
        hint={td('setUp.pages.textHint')}
        multiline
        style={{ minHeight: 360 }}
        value={text}
        onChangeText={edit}
      />
      <Row wrap gap="sm">
        <Button
          label={td('shell.save')}
          busy={save.isPending}
          disabled={text === saved.text || !text.trim()}
          disabledReason={offline}
          onPress={() => save.mutate({ body: { name, text } }, { onSuccess: () => edit() })}
        />
        <Button
          variant="secondary"
          label={td('setUp.pages.view')}
          onPress={() => openLink(serverUrl + pagePaths.policy(name))}
        />
        {isEdited && (
          <StepDialog
            variant="quiet"
            label={td('setUp.pages.reset')}
            message={td('setUp.pages.resetHelp')}
            route="POST /shop/policies"
            input={() => ({ body: { name, text: null } })}
            onDone={() => edit()}
          />
        )}
      </Row>
    </>
  );
}

export function PagesScreen() {
  const [name, setName] = useState<PolicyName>('contact');
  const query = useQuery(apiList('GET /shop/policies'));
  return (
    <Screen title={td('setUp.pages.title')} back>
      <Text tone="muted">{td('setUp.pages.help')}</Text>
      <ChipGroup
        label={td('setUp.pages.page')}
        hideLabel
        options={policyNames.map((value) => ({ value, label: t(`pages.policies.${value}`) }))}
        value={name}
        onChange={setName}
      />
      <QueryView query={{ ...query, data: query.data?.find((policy) => policy.name === name) }}>
        {(policy) => <Editor policy={policy} />}
      </QueryView>
    </Screen>
  );
}
