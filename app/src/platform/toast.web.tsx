import { t } from '@home-saree/domain/text';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useEffect, useState, type CSSProperties } from 'react';
import { createPortal } from 'react-dom';
import { toastDurationMs } from './toast-duration';
import type { Toast, ToastKind, ToastOptions, ToastRootProps } from './types';

type Shown = ToastOptions & { id: string; kind: ToastKind; message: string };

const mostAtOnce = 3;
const store = getDefaultStore();
const shownAtom = atom<Shown[]>([]);

const dismiss = (id: string) => store.set(shownAtom, (all) => all.filter((shown) => shown.id !== id));

const show =
  (kind: ToastKind) =>
  (message: string, options: ToastOptions = {}) => {
    // The same words twice replace each other instead of piling up.
    const id = `${message}\n${options.description ?? ''}`;
    dismiss(id);
    store.set(shownAtom, (all) => [...all, { ...options, id, kind, message }].slice(-mostAtOnce));
  };

export const toast: Toast = { success: show('success'), error: show('error'), info: show('info') };

export function ToastRoot({ colours, fontFamily, children }: ToastRootProps) {
  const all = useAtomValue(shownAtom, { store });
  return (
    <>
      {children}
      {createPortal(
        <div aria-live="polite" style={{ ...styles.stack, fontFamily, color: colours.text }}>
          {all.map((shown) => (
            <ToastCard key={shown.id} shown={shown} colours={colours} />
          ))}
        </div>,
        document.body,
      )}
    </>
  );
}

function ToastCard({ shown, colours }: { shown: Shown; colours: ToastRootProps['colours'] }) {
  const [focused, setFocused] = useState(false);
  useEffect(() => {
    if (focused) return;
    const timer = setTimeout(() => dismiss(shown.id), toastDurationMs(shown.kind, shown));
    return () => clearTimeout(timer);
  }, [shown, focused]);

  const borderColor = { success: colours.success, error: colours.danger, info: colours.text }[shown.kind];
  const words = (
    <>
      <span style={styles.message}>{shown.message}</span>
      {shown.description ? <span style={styles.description}>{shown.description}</span> : null}
    </>
  );
  const open = () => {
    dismiss(shown.id);
    shown.onPress?.();
  };
  return (
    <div
      role={shown.kind === 'error' ? 'alert' : 'status'}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={{ ...styles.card, background: colours.surface, borderColor }}
    >
      {shown.onPress ? (
        <button type="button" onClick={open} style={{ ...styles.button, ...styles.words }}>
          {words}
        </button>
      ) : (
        <div style={styles.words}>{words}</div>
      )}
      <button
        type="button"
        aria-label={t('platform.dismiss')}
        onClick={() => dismiss(shown.id)}
        style={{ ...styles.button, ...styles.dismiss }}
      >
        <svg aria-hidden width="16" height="16" viewBox="0 0 16 16" stroke="currentColor" strokeWidth="1.25">
          <path d="M3 3l10 10M13 3L3 13" />
        </svg>
      </button>
    </div>
  );
}

const styles = {
  stack: {
    position: 'fixed',
    top: 'calc(env(safe-area-inset-top) + 8px)',
    insetInline: 12,
    maxWidth: 420,
    marginInline: 'auto',
    display: 'grid',
    gap: 8,
    // Above react-native-web's modals. Only a toast's buttons take taps, so it never blocks the header beneath.
    zIndex: 10_000,
    pointerEvents: 'none',
  },
  card: { display: 'flex', borderWidth: 1, borderStyle: 'solid', borderRadius: 4 },
  words: { flex: 1, padding: '12px 0 12px 16px', textAlign: 'start', overflowWrap: 'anywhere' },
  message: { display: 'block', fontSize: '1rem', lineHeight: 1.5 },
  description: { display: 'block', fontSize: '0.875rem', lineHeight: 1.4 },
  button: {
    border: 0,
    background: 'none',
    color: 'inherit',
    font: 'inherit',
    cursor: 'pointer',
    pointerEvents: 'auto',
  },
  dismiss: { width: 48, height: 48, display: 'grid', placeItems: 'center' },
} satisfies Record<string, CSSProperties>;
