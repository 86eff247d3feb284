import { Stack, type StackProps } from './stack';
import { makeStyles } from './theme';
import { radius } from './tokens';

export function Panel({ tone = 'surface', style, ...rest }: StackProps & { tone?: 'surface' | 'sunken' }) {
  const styles = useStyles();
  return <Stack padding="lg" style={[styles[tone], style]} {...rest} />;
}

const useStyles = makeStyles(({ colours }) => ({
  surface: {
    backgroundColor: colours.surface,
    borderColor: colours.line,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  sunken: { backgroundColor: colours.sunken, borderRadius: radius.md },
}));
