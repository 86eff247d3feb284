import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconComponent } from './icon';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space, statusColours } from './tokens';

const icons = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  tone?: keyof typeof icons;
  title?: string;
  message: string;
  icon?: IconComponent;
  action?: ButtonProps;
}

export function Notice({ tone = 'info', title, message, icon = icons[tone], action }: NoticeProps) {
  const { colours } = useTheme();
  // Plain information stays in the shop's own neutrals, so that colour always means "look here".
  const { ink, fill } = statusColours[tone === 'info' ? 'neutral' : tone];
  return (
    <Row align="flex-start" padding="md" style={[styles.notice, { backgroundColor: colours[fill] }]}>
      <View style={styles.icon}>
        <Icon icon={icon} size={20} tone={ink} />
      </View>
      <Stack gap="none" grow>
        <View role={tone === 'danger' ? 'alert' : 'status'} accessible>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="small">{message}</Text>
        </View>
        {action && <Button variant="quiet" style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md },
  icon: { paddingTop: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -space.sm - 1, marginBottom: -space.sm },
});
