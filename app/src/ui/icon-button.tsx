import { t } from '@home-saree/domain/text';
import { View } from 'react-native';
import { fleeting } from './host';
import { Icon, type IconComponent } from './icon';
import { Pressable, type Action } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, touchTarget, type ColourName } from './tokens';

interface IconButtonProps extends Action {
  icon: IconComponent;
  label: string;
  /** Shown as a badge and read after the label, unless it is 0. */
  count?: number;
  tone?: ColourName;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, count = 0, tone, filled, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      aria-label={count > 0 ? t('ui.withCount', { label, total: count }) : label}
      style={[styles.button, rest.disabled && styles.disabled]}
    >
      <Icon icon={icon} size={24} tone={tone} filled={filled} />
      {count > 0 && (
        <View {...fleeting} style={styles.badge}>
          <Text variant="label" tone="onPrimary" maxFontSizeMultiplier={1.2} style={styles.count}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: space.xs,
    right: space.xxs,
    minWidth: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: space.md,
    backgroundColor: colours.primary,
  },
  count: { fontSize: 12, lineHeight: 18 },
}));
