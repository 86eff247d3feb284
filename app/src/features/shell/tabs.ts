import { t } from '@home-saree/domain/text';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Luggage from 'lucide-react-native/icons/luggage';
import type { IconComponent } from '@/ui/icon';

export interface Tab {
  route: string;
  path: string;
  label: string;
  /** For the bottom bar, where a fifth of a small phone is all there is. */
  shortLabel?: string;
  icon: IconComponent;
}

export const shopTabs = (): Tab[] => [
  { route: 'index', path: '/', label: t('shell.tabs.home'), icon: House },
  { route: 'catalog', path: '/catalog', label: t('shell.tabs.catalog'), icon: LayoutGrid },
  { route: 'wish-list', path: '/wish-list', label: t('shell.tabs.wishList'), icon: Heart },
  {
    route: 'activity',
    path: '/activity',
    label: t('shell.tabs.activity'),
    shortLabel: t('shell.tabs.activityShort'),
    icon: Luggage,
  },
  { route: 'account', path: '/account', label: t('shell.tabs.account'), icon: CircleUserRound },
];
