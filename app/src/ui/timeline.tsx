import { t } from '@home-saree/domain/text';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Detail } from './detail';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';

export interface TimelineStep {
  label: string;
  /** Usually when it happened. */
  detail?: string;
  /** `stopped` ends a timeline early, as a cancellation does. */
  state: 'done' | 'current' | 'upcoming' | 'stopped';
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ label, detail, state }, index) => {
        const next = steps[index + 1];
        return (
          <View key={index} role="listitem" accessible style={styles.step}>
            <View style={styles.rail}>
              <View role="img" aria-label={t(`ui.steps.${state}`)} style={[styles.mark, styles[state]]}>
                {state === 'done' && <Icon icon={Check} size={14} tone="onPrimary" />}
                {state === 'stopped' && <Icon icon={X} size={14} tone="surface" />}
                {state === 'current' && <View style={styles.dot} />}
              </View>
              {next && <View style={[styles.thread, next.state !== 'upcoming' && styles.threadDone]} />}
            </View>
            <View style={[styles.words, next && styles.spaced]}>
              <Text
                variant={state === 'current' || state === 'stopped' ? 'strong' : 'body'}
                tone={state === 'upcoming' ? 'muted' : 'text'}
              >
                {label}
              </Text>
              <Detail>{detail}</Detail>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  mark: {
    width: 20,
    height: 20,
    marginVertical: space.xxs,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colours.primary },
  current: { borderWidth: 1.5, borderColor: colours.primary },
  upcoming: { borderWidth: 1, borderColor: colours.outline },
  stopped: { backgroundColor: colours.muted },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colours.primary },
  thread: { flex: 1, width: 1.5, backgroundColor: colours.line },
  threadDone: { backgroundColor: colours.gold },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
}));
