import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from './chip';
import { FieldMessage } from './field-message';
import { Stack } from './stack';
import { Text } from './text';
import { space } from './tokens';

export interface Option<Value> {
  value: Value;
  label: string;
}

type ChipGroupProps<Value> = {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
  error?: string;
} & (
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (value: Value[]) => void }
);

export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>) {
  const { label, hideLabel, options, scroll, error } = props;

  const isChosen = (value: Value) => (props.multiple ? props.value.includes(value) : props.value === value);

  function choose(value: Value) {
    if (!props.multiple) props.onChange(value);
    else if (isChosen(value)) props.onChange(props.value.filter((other) => other !== value));
    else props.onChange([...props.value, value]);
  }

  const chips = (
    <View
      role={props.multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, !scroll && styles.wrap]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role={props.multiple ? 'checkbox' : 'radio'}
          label={option.label}
          selected={isChosen(option.value)}
          onPress={() => choose(option.value)}
        />
      ))}
    </View>
  );

  return (
    <Stack gap="xxs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
      <FieldMessage error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
