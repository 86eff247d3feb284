import { t } from '@home-saree/domain/text';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { KeyboardFrame } from './keyboard-frame';
import { Row } from './row';
import { Stack } from './stack';
import { TempleBorder } from './temple-border';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { useLayout } from './use-layout';
import { useReducedMotion } from './use-reduced-motion';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

export function Sheet({ open, onClose, title, children, footer }: SheetProps) {
  const styles = useStyles();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardFrame>
        <View style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.xxxl }]}>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, wide ? styles.dialog : { paddingBottom: insets.bottom }]}
          >
            <TempleBorder />
            <Row style={styles.header}>
              <Text variant="heading" level={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon={X} label={t('ui.close')} onPress={onClose} />
            </Row>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? (
              <Stack gap="sm" padding="lg" style={styles.footer}>
                {footer}
              </Stack>
            ) : null}
          </View>
        </View>
      </KeyboardFrame>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colours.scrim },
  centred: { justifyContent: 'center', paddingBottom: space.xxxl },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 560, overflow: 'hidden', backgroundColor: colours.ground },
  dialog: { borderRadius: radius.md },
  fill: { flex: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.xs },
  scroller: { flexGrow: 0, outlineOffset: -2, outlineColor: colours.primary },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { borderTopWidth: 1, borderColor: colours.line, backgroundColor: colours.surface },
}));
