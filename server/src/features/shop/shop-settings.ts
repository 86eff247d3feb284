import type { ShopSettings } from '@home-saree/domain/contract';
import { defaultCharges } from '@home-saree/domain/rules/money';
import { setting } from '../../core/db/settings';

export const shopSettings = setting<ShopSettings>('shop', {
  name: 'Home Saree',
  phone: '',
  address: '',
  state: '',
  gstin: null,
  ...defaultCharges,
});
