import { limits } from '@home-saree/domain/rules/limits';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { useAtom } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import { SareeFinder, StepDialog, useSelection } from '@/features/desk';
import { deviceAtom } from '@/lib/device-state';
import { apiList, apiQuery } from '@/lib/queries';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';

const blank = { title: '', body: '', categoryId: '', saree: null as { id: string; name: string } | null };
const draftAtom = deviceAtom('offer-draft', blank);

export function OfferComposer() {
  const [, open] = useSelection();
  const [draft, setDraft] = useAtom(draftAtom);
  const { title, body, categoryId, saree } = draft;
  const edit = (changes: Partial<typeof blank>) => setDraft({ ...draft, ...changes });
  const count = useQuery(apiQuery('GET /offers/reach')).data?.count;
  const reach = count === undefined ? undefined : td('offers.reach', { count });
  const categories = useQuery(apiList('GET /categories')).data ?? [];
  const tooLong = (text: string, limit: number) =>
    [...text].length > limit ? td('offers.tooLong', { limit }) : undefined;

  return (
    <>
      <Field
        label={td('offers.title')}
        error={tooLong(title, limits.nameChars)}
        value={title}
        onChangeText={(typed) => edit({ title: typed })}
      />
      <Field
        label={td('offers.body')}
        error={tooLong(body, limits.noteChars)}
        multiline
        value={body}
        onChangeText={(typed) => edit({ body: typed })}
      />
      <ChipGroup
        label={td('offers.opens')}
        options={[{ id: '', name: td('offers.wholeCatalog') }, ...categories, ...(saree ? [saree] : [])].map(
          ({ id, name }) => ({ value: id, label: name }),
        )}
        value={saree?.id ?? categoryId}
        onChange={(id) => id !== saree?.id && edit({ categoryId: id, saree: null })}
      />
      <SareeFinder
        verb={td('offers.link')}
        onPick={({ sareeId: id, name }) => edit({ saree: { id, name }, categoryId: '' })}
      />
      <Section title={td('offers.preview')} detail={reach}>
        <Notice icon={Bell} title={title || td('offers.title')} message={body || td('offers.body')} />
      </Section>
      <StepDialog
        variant="primary"
        label={td('offers.send')}
        message={reach}
        route="POST /offers"
        input={() => ({ body: { title, body, sareeId: saree?.id, categoryId: categoryId || undefined } })}
        disabledReason={title.trim() && body.trim() ? undefined : td('offers.needWords')}
        onDone={() => {
          setDraft(blank);
          open();
        }}
      />
    </>
  );
}
