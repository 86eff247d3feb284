import type { ShopSettings } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { typedRupees } from '@home-saree/domain/rules/money';
import { emailPattern, gstinPattern, normalisePhone, phonePattern } from '@home-saree/domain/rules/patterns';
import { stateNamed } from '@home-saree/domain/rules/states';
import { td } from '@home-saree/domain/text/desk';
import { yupResolver } from '@hookform/resolvers/yup';
import { useQuery } from '@tanstack/react-query';
import { useForm, type Resolver } from 'react-hook-form';
import { object, string } from 'yup';
import { requiredText, rupees } from '@/features/desk';
import { useOfflineReason } from '@/lib/connection';
import { ShareButtons } from '@/features/sharing';
import { shortText } from '@/lib/form-text';
import { shopQuery } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { serverUrl } from '@/platform/server-url';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Panel } from '@/ui/panel';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

const schema = object({
  name: requiredText,
  legalName: shortText,
  email: shortText.matches(emailPattern, { message: td('setUp.shop.badEmail'), excludeEmptyString: true }),
  grievanceOfficer: shortText,
  ewayAbovePaise: rupees(0),
  phone: string()
    .transform(normalisePhone)
    .required(td('shell.required'))
    .matches(phonePattern, td('setUp.shop.badPhone')),
  address: requiredText,
  state: requiredText.test('state', td('setUp.shop.badState'), (name) => !name || Boolean(stateNamed(name))),
  gstin: string()
    .transform((typed: string) => typed.trim().toUpperCase() || null)
    .nullable()
    .defined()
    .matches(gstinPattern, td('setUp.shop.badGstin')),
  deliveryFeePaise: rupees(0),
  freeDeliveryFromPaise: rupees(0),
  depositPaise: rupees(limits.minPricePaise),
  discountCapPaise: rupees(0),
});

type Typed = Record<keyof ShopSettings, string>;

const typed = (shop: ShopSettings): Typed => ({
  ...shop,
  ewayAbovePaise: typedRupees(shop.ewayAbovePaise),
  gstin: shop.gstin ?? '',
  deliveryFeePaise: typedRupees(shop.deliveryFeePaise),
  freeDeliveryFromPaise: typedRupees(shop.freeDeliveryFromPaise),
  depositPaise: typedRupees(shop.depositPaise),
  discountCapPaise: typedRupees(shop.discountCapPaise),
});

function ShopForm({ shop }: { shop: ShopSettings }) {
  const { control, handleSubmit, reset } = useForm<Typed, unknown, ShopSettings>({
    // yup's types do not tell a schema's typed input from what it makes of it.
    resolver: yupResolver(schema) as unknown as Resolver<Typed, unknown, ShopSettings>,
    values: typed(shop),
    resetOptions: { keepDirtyValues: true },
  });
  const save = useAction('PATCH /shop', {
    onSuccess(saved) {
      reset(typed(saved), { keepDirtyValues: false });
      toast.success(td('shell.saved'));
    },
  });
  const submit = handleSubmit((body) => save.mutate({ body }));
  const field = (name: keyof Typed) => ({ control, name, label: td(`setUp.shop.${name}`) });
  return (
    <>
      <FormField {...field('name')} />
      <FormField {...field('phone')} inputMode="tel" hint={td('setUp.shop.phoneHint')} />
      <FormField {...field('address')} multiline />
      <FormField {...field('state')} />
      <FormField {...field('gstin')} autoCapitalize="characters" hint={td('setUp.shop.gstinHint')} />
      <FormField
        {...field('ewayAbovePaise')}
        prefix="₹"
        inputMode="decimal"
        hint={td('setUp.shop.ewayHint')}
      />
      <Section
        title={td('setUp.shop.public')}
        detail={td('setUp.shop.publicHelp')}
        gap="lg"
        action={{ label: td('setUp.pages.title'), href: '/desk/pages' }}
      >
        <FormField {...field('legalName')} hint={td('setUp.shop.legalNameHint')} />
        <FormField {...field('email')} inputMode="email" autoCapitalize="none" />
        <FormField {...field('grievanceOfficer')} hint={td('setUp.shop.grievanceHint')} />
      </Section>
      <Section title={td('setUp.shop.charges')} detail={td('setUp.shop.chargesHelp')} gap="lg">
        {(['deliveryFeePaise', 'freeDeliveryFromPaise', 'depositPaise', 'discountCapPaise'] as const).map(
          (name) => (
            <FormField key={name} {...field(name)} prefix="₹" inputMode="decimal" />
          ),
        )}
      </Section>
      <Button
        label={td('shell.save')}
        busy={save.isPending}
        disabledReason={useOfflineReason()}
        onPress={() => void submit()}
      />
    </>
  );
}

function ShopLink({ name }: { name: string }) {
  return (
    <Panel tone="sunken">
      <Text selectable>{td('setUp.shop.link', { link: serverUrl })}</Text>
      <ShareButtons message={name} path="/" />
    </Panel>
  );
}

export function ShopScreen() {
  return (
    <Screen title={td('shell.sections.shop')}>
      <QueryView query={useQuery(shopQuery)}>
        {(shop) => (
          <>
            <ShopLink name={shop.name} />
            <ShopForm shop={shop} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
