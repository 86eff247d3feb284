import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Columns } from './columns';
import { KeyboardFrame } from './keyboard-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { Stack } from './stack';
import { makeStyles, useTheme } from './theme';
import { pageWidths, space } from './tokens';
import { useLayout } from './use-layout';
import { useRefresh } from './use-refresh';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** A second column when wide, with the footer beneath it. On a phone it follows the content. */
  aside?: ReactNode;
  /** The main action: a bar at the thumb on a phone, part of the page when wide. */
  footer?: ReactNode;
  width?: keyof typeof pageWidths | 'full';
  /** False when the content is a list that scrolls itself. It then fills the screen, with no padding. */
  scroll?: boolean;
  /** False lets scrolling content run to the edges. */
  padded?: boolean;
  onRefresh?: () => unknown;
  /** A tab bar sits below and already clears the home indicator. */
  aboveTabs?: boolean;
  /** A detail with its own header is open, which on a phone takes the place of this one. */
  covered?: boolean;
}

export function Screen(props: ScreenProps) {
  const { children, aside, footer, scroll = true, padded = true, onRefresh, aboveTabs } = props;
  const { title, subtitle, back, actions, width = aside ? 'wide' : 'narrow' } = props;
  const styles = useStyles();
  const { colours } = useTheme();
  const { wide, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh(onRefresh);

  const header = <ScreenHeader title={title} subtitle={subtitle} back={back} actions={actions} />;
  const column = [styles.column, width !== 'full' && { maxWidth: pageWidths[width] + 2 * gutter }];
  const bottom = aboveTabs && !wide ? 0 : insets.bottom;
  const footerInPage = Boolean(footer) && wide && scroll && (Boolean(aside) || width === 'narrow');
  const footerInBar = Boolean(footer) && !footerInPage;
  const action = (
    <Stack gap="sm" style={wide && !aside && styles.wideAction}>
      {footer}
    </Stack>
  );

  return (
    // When wide, the masthead above has already cleared the status bar.
    <View
      style={[
        styles.screen,
        { paddingTop: wide ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <KeyboardFrame>
        {!wide && !props.covered && header}
        {scroll ? (
          <ScrollView
            // A page of plain text must still scroll from the keyboard.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={[
              styles.grow,
              column,
              { paddingBottom: space.xxl + (footerInBar ? 0 : bottom) },
            ]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  {...refresh}
                  tintColor={colours.primary}
                  colors={[colours.primary]}
                  progressBackgroundColor={colours.surface}
                />
              )
            }
          >
            {wide && header}
            <Stack
              gap="xl"
              style={[
                styles.grow,
                padded && { paddingHorizontal: gutter, paddingTop: wide ? space.xl : space.lg },
              ]}
            >
              {aside ? (
                <Columns
                  aside={
                    <>
                      {aside}
                      {footerInPage && action}
                    </>
                  }
                >
                  {children}
                </Columns>
              ) : (
                children
              )}
              {footerInPage && !aside && action}
            </Stack>
          </ScrollView>
        ) : (
          <View style={[styles.fill, column, { paddingBottom: footerInBar ? 0 : bottom }]}>
            {wide && <View style={styles.aboveList}>{header}</View>}
            {children}
          </View>
        )}
        {footerInBar && (
          <View style={[styles.bar, { paddingBottom: space.md + bottom }]}>
            <View style={[column, wide && styles.wideBar, { paddingHorizontal: gutter }]}>{action}</View>
          </View>
        )}
      </KeyboardFrame>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  scroller: { outlineOffset: -2, outlineColor: colours.primary },
  column: { width: '100%', alignSelf: 'center' },
  bar: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  aboveList: { paddingBottom: space.md },
  wideBar: { alignItems: 'flex-end' },
  wideAction: { width: 380 },
}));
