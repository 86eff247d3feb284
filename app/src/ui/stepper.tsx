import { t } from '@home-saree/domain/text';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius } from './tokens';

interface StepperProps {
  /** What is counted, as it reads after "Increase": "quantity of Ruby Kanjivaram". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({ label, value, onChange, min = 0, max = Infinity }: StepperProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('ui.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('ui.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stepper: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  value: { minWidth: 24 },
}));
