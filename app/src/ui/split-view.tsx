import { t } from '@home-saree/domain/text';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { concealed, useHardwareBack } from './host';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';
import { useLayout } from './use-layout';

interface SplitViewProps {
  list: ReactNode;
  /** Nothing while no row is selected. It is padded and scrolled for you. */
  detail: ReactNode;
  detailTitle: string;
  onClose: () => void;
}

/** Fills its parent. On a phone the detail covers the list, which keeps its scroll position. */
export function SplitView({ list, detail, detailTitle, onClose }: SplitViewProps) {
  const styles = useStyles();
  const { wide } = useLayout();
  const covered = Boolean(detail) && !wide;
  useHardwareBack(covered ? onClose : undefined);
  return (
    <View style={styles.split}>
      <View aria-hidden={covered} style={[styles.fill, covered && concealed]}>
        {list}
      </View>
      {detail ? (
        <View role="region" aria-label={detailTitle} style={wide ? styles.beside : StyleSheet.absoluteFill}>
          <Row gap="xs" style={[styles.header, wide && styles.wideHeader]}>
            {!wide && <IconButton icon={ArrowLeft} label={t('ui.back')} onPress={onClose} />}
            <Text variant="heading" level={wide ? 2 : 1} style={styles.fill}>
              {detailTitle}
            </Text>
            {wide && <IconButton icon={X} label={t('ui.close')} onPress={onClose} />}
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={{ gap: space.xl, padding: wide ? space.xl : space.lg }}
          >
            {detail}
          </ScrollView>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  beside: {
    width: '42%',
    minWidth: 380,
    maxWidth: 560,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  header: { padding: space.xs, borderBottomWidth: 1, borderColor: colours.line },
  wideHeader: { paddingLeft: space.xl },
  scroller: { outlineOffset: -2, outlineColor: colours.primary },
}));
