import type { Saree } from '@home-saree/domain/contract';
import { gstRates, taxClassOf } from '@home-saree/domain/rules/gst';
import { fabrics, occasions } from '@home-saree/domain/rules/sarees';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { useSelection } from '@/features/desk';
import { AddCategory } from '@/features/desk-categories';
import { useOfflineReason } from '@/lib/connection';
import { apiList, shopQuery } from '@/lib/queries';
import { noToast, useAction } from '@/lib/use-action';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { SwitchRow } from '@/ui/switch-row';
import { useSareeDraft } from './use-saree-draft';

type TextName =
  'name' | 'sku' | 'weave' | 'colour' | 'lengthM' | 'pricePaise' | 'stock' | 'hsn' | 'description';

export function SareeForm({ saree }: { saree?: Saree }) {
  const [, open] = useSelection();
  const offline = useOfflineReason();
  const categories = useQuery(apiList('GET /categories')).data;
  const { fields, edit, errorOf, ...draft } = useSareeDraft(saree);
  const isRegistered = Boolean(useQuery(shopQuery).data?.gstin);
  const usual = taxClassOf({ fabric: fields.fabric, hsn: null, gstRate: null });
  const options = {
    onError: noToast,
    onSuccess({ id }: Saree) {
      draft.discard();
      toast.success(td(saree ? 'shell.saved' : 'sarees.added'));
      open(id);
    },
  };
  const create = useAction('POST /sarees', options);
  const change = useAction('PATCH /sarees/:id', options);
  const problem = draft.hasErrors ? td('sarees.checkFields') : (create.error ?? change.error)?.message;

  function save() {
    const values = draft.submit();
    if (!values) return;
    if (saree) change.mutate({ params: { id: saree.id }, body: values.edited });
    else create.mutate({ body: values.whole });
  }
  const text = (name: TextName) => ({
    label: td(`sarees.fields.${name}`),
    value: fields[name],
    error: errorOf(name),
    onChangeText: (value: string) => edit({ [name]: value }),
  });

  return (
    <Stack gap="lg">
      <Field {...text('name')} />
      <Row align="flex-start">
        <Field {...text('pricePaise')} grow prefix="₹" inputMode="decimal" />
        {!saree && <Field {...text('stock')} grow inputMode="numeric" />}
      </Row>
      <ChipGroup
        label={td('sarees.fields.categoryId')}
        options={(categories ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        value={fields.categoryId}
        error={errorOf('categoryId')}
        onChange={(categoryId) => edit({ categoryId })}
      />
      {categories?.length === 0 && <AddCategory onAdded={({ id }) => edit({ categoryId: id })} />}
      <ChipGroup
        label={td('sarees.fields.fabric')}
        options={fabrics.map((value) => ({ value, label: t(`words.fabric.${value}`) }))}
        value={fields.fabric}
        onChange={(fabric) => edit({ fabric })}
      />
      <ChipGroup
        multiple
        label={td('sarees.fields.occasions')}
        options={occasions.map((value) => ({ value, label: t(`words.occasion.${value}`) }))}
        value={fields.occasions}
        onChange={(chosen) => edit({ occasions: chosen })}
      />
      <Row align="flex-start">
        <Field {...text('colour')} grow />
        <Field {...text('lengthM')} grow inputMode="decimal" />
      </Row>
      <Field {...text('weave')} hint={td('sarees.weaveHint')} />
      <Field {...text('sku')} hint={saree ? undefined : td('sarees.skuHint')} autoCapitalize="characters" />
      <SwitchRow
        label={td('sarees.fields.blouseIncluded')}
        value={fields.blouseIncluded}
        onChange={(blouseIncluded) => edit({ blouseIncluded })}
      />
      <Field {...text('description')} multiline />
      {isRegistered && (
        <>
          <Field {...text('hsn')} inputMode="numeric" hint={td('sarees.hsnHint', { hsn: usual.hsn })} />
          <ChipGroup
            label={td('sarees.fields.gstRate')}
            options={gstRates.map((value) => ({ value, label: `${value}%` }))}
            value={fields.gstRate ?? usual.gstRate}
            onChange={(gstRate) => edit({ gstRate })}
          />
        </>
      )}
      {problem && <Notice tone="danger" message={problem} />}
      {(draft.isEdited || !saree) && (
        <Row wrap>
          <Button
            label={td(saree ? 'shell.save' : 'sarees.create')}
            busy={create.isPending || change.isPending}
            disabledReason={offline}
            onPress={save}
          />
          {draft.isEdited && <Button variant="quiet" label={td('sarees.discard')} onPress={draft.discard} />}
        </Row>
      )}
    </Stack>
  );
}
