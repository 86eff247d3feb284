import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Detail } from './detail';
import { Icon, type IconComponent } from './icon';
import { Pressable, type Action } from './pressable';
import { RowBody } from './row-body';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';

interface ListRowProps extends Action {
  title: string;
  detail?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Neither this nor `children` may hold a control when the row itself can be pressed. */
  trailing?: ReactNode;
  children?: ReactNode;
  tone?: 'text' | 'danger';
  divider?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, detail, icon, leading, trailing, children, tone, divider = true, href, onPress } = props;
  const styles = useStyles();
  const style = [styles.row, divider && styles.divider];
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'muted'} />}
      {leading}
      <RowBody trailing={trailing}>
        <Text variant={detail || children ? 'strong' : 'body'} tone={tone}>
          {title}
        </Text>
        <Detail>{detail}</Detail>
        {children}
      </RowBody>
      {href ? <Icon icon={ChevronRight} size={18} tone="muted" /> : null}
    </>
  );
  if (!href && !onPress) return <View style={style}>{content}</View>;
  return (
    <Pressable href={href} onPress={onPress} style={style}>
      {content}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  divider: { borderBottomWidth: 1, borderColor: colours.line },
}));
