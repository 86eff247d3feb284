import { t } from '@home-saree/domain/text';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';

interface SearchFieldProps extends Omit<InputBoxProps, 'invalid' | 'leading' | 'trailing'> {
  /** Read by screen readers, and shown as the placeholder unless there is one. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      leading={<Icon icon={Search} size={20} tone="muted" />}
      trailing={
        input.value ? (
          <IconButton
            icon={X}
            tone="muted"
            label={t('ui.clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        ) : null
      }
      {...input}
    />
  );
}
