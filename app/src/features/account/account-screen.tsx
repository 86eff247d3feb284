import { formatPhone } from '@home-saree/domain/rules/patterns';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { addressesQuery } from '@/features/addresses';
import { LanguageChoice } from '@/features/language';
import { OffersSwitch } from '@/features/notifications';
import { ShopActions } from '@/features/shell';
import { shopQuery } from '@/lib/queries';
import { useUser } from '@/lib/session-state';
import { callPhone } from '@/platform/links';
import { AfterFirstFrame } from '@/ui/after-first-frame';
import { Columns } from '@/ui/columns';
import { ListRow } from '@/ui/list-row';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { NameForm } from './name-form';
import { PrivacyRows } from './privacy-rows';
import { SignOutRow } from './sign-out-row';

function AddressesRow() {
  const count = useQuery(addressesQuery).data?.length;
  const detail = count ? t('account.addressCount', { count }) : t('account.noAddresses');
  return (
    <ListRow
      icon={MapPinHouse}
      title={t('account.addresses')}
      detail={count === undefined ? undefined : detail}
      href="/addresses"
    />
  );
}

export function AccountScreen() {
  const user = useUser();
  const shop = useQuery(shopQuery).data;
  if (!user) return null;
  const isShopper = user.role === 'shopper';
  const links = (
    <Stack gap="lg">
      <Stack gap="none">
        {isShopper && <AddressesRow />}
        {isShopper && <ListRow icon={Users} title={t('shortlist.title')} href="/shortlist" />}
        <ListRow icon={Bell} title={t('notifications.title')} href="/notifications" />
        {shop && (
          <ListRow
            icon={Phone}
            title={t('account.callShop')}
            detail={`${shop.name} · ${formatPhone(shop.phone)}`}
            onPress={() => callPhone(shop.phone)}
          />
        )}
        <SignOutRow warning={t(isShopper ? 'account.signOutShopper' : 'account.signOutStaff')} />
        {isShopper && <PrivacyRows />}
      </Stack>
      <Text variant="caption" tone="muted">
        {t('account.credits')}
      </Text>
    </Stack>
  );
  return (
    <Screen
      title={t('account.title')}
      width="wide"
      back={!isShopper}
      aboveTabs={isShopper}
      actions={isShopper && <ShopActions />}
    >
      <Columns aside={<AfterFirstFrame>{links}</AfterFirstFrame>} asideWidth={480}>
        <Section
          title={t('account.details')}
          detail={t('account.signedInAs', { phone: formatPhone(user.phone) })}
        >
          <NameForm name={user.name} />
        </Section>
        {user.role !== 'operator' && (
          <Section title={t('ui.language')}>
            <LanguageChoice />
          </Section>
        )}
        {isShopper && (
          <Panel tone="sunken" padding="md">
            <OffersSwitch />
          </Panel>
        )}
      </Columns>
    </Screen>
  );
}
