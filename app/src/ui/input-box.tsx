import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { shownFont } from './language-fonts';
import { textStyles } from './text';
import { makeStyles, useTheme } from './theme';
import { radius, space, touchTarget } from './tokens';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function InputBox({ invalid, leading, trailing, onFocus, onBlur, style, ...rest }: InputBoxProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  const edge = invalid ? colours.danger : focused ? colours.primary : colours.outline;
  return (
    <View
      style={[
        styles.box,
        rest.readOnly && styles.readOnly,
        { borderColor: edge, outlineColor: edge, outlineWidth: focused ? 1 : 0 },
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colours.muted}
        cursorColor={colours.primary}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily: shownFont('regular') },
          rest.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    backgroundColor: colours.surface,
    outlineStyle: 'solid',
  },
  readOnly: { backgroundColor: colours.sunken },
  leading: { paddingLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    color: colours.text,
    fontSize: textStyles.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
