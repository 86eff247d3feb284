import { t } from '@home-saree/domain/text';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from './row';
import { Text } from './text';
import { useTheme } from './theme';

interface WordmarkProps {
  /** The shop's own name. */
  name?: string;
  size?: 'regular' | 'big';
}

export function Wordmark({ name = t('ui.brand'), size = 'regular' }: WordmarkProps) {
  const { colours } = useTheme();
  const side = size === 'big' ? 32 : 22;
  return (
    <Row gap="sm" style={{ flexShrink: 1 }}>
      <View aria-hidden>
        <Svg width={side} height={side} viewBox="0 0 24 24">
          <Path
            d="M12 1l4 6H8zM7.5 8l4 6h-8zM16.5 8l4 6h-8zM4 15l3.8 6H.2zM12 15l3.8 6H8.2zM20 15l3.8 6h-7.6z"
            fill={colours.gold}
          />
        </Svg>
      </View>
      <Text variant={size === 'big' ? 'display' : 'title'} tone="primary">
        {name}
      </Text>
    </Row>
  );
}
