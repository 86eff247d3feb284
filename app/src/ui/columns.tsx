import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sticky } from './host';
import { Stack } from './stack';
import { useLayout } from './use-layout';

interface ColumnsProps {
  children: ReactNode;
  aside: ReactNode;
  asideWidth?: number;
}

/** Main content with an aside to its right when wide, and beneath it on a phone. */
export function Columns({ children, aside, asideWidth = 380 }: ColumnsProps) {
  const { wide } = useLayout();
  return (
    <Stack gap={wide ? 'xxxl' : 'xl'} style={wide && styles.beside}>
      <Stack gap="xl" grow={wide}>
        {children}
      </Stack>
      {aside ? (
        <Stack gap="xl" style={wide && [sticky, { width: asideWidth }]}>
          {aside}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'flex-start' } });
