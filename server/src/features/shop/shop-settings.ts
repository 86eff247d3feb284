import type { ShopSettings } from '@home-saree/domain/contract';
import { defaultCharges } from '@home-saree/domain/rules/money';
import { setting } from '../../core/db/settings';

export const shopSettings = setting<ShopSettings>('shop', {
  name: 'Home Saree',
  legalName: '',
  email: '',
  grievanceOfficer: '',
  ewayAbovePaise: 50_000_00,
  phone: '',
  address: '',
  state: '',
  gstin: null,
  ...defaultCharges,
});
