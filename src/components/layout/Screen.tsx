import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { useStyles } from './Screen-styles';

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** `sheet` draws the footer on a surface with rounded top corners. */
  footerVariant?: 'plain' | 'sheet';
  /** Turn off when a child scrolls or handles gestures itself, such as a list or a map. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Uses the two-column width where the window has room for it. */
  wide?: boolean;
  /** Uses the whole window width, such as for a map. */
  fullWidth?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  footerVariant = 'plain',
  scroll = true,
  scrollRef,
  wide = false,
  fullWidth = false,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { isTwoColumn } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const columnStyle = [
    styles.column,
    wide && isTwoColumn && styles.wideColumn,
    fullWidth && styles.fullWidthColumn,
  ];
  const contentStyle = [columnStyle, styles.content];
  const hasFooter = Boolean(footer);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, insetStyle]}
    >
      <View style={[columnStyle, styles.header]}>{header}</View>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.fixedContent]}>{children}</View>
      )}
      <View
        style={[
          styles.bottom,
          hasFooter && footerVariant === 'sheet' && styles.sheet,
          { paddingBottom: bottomInset },
        ]}
      >
        {hasFooter && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.footer]}
          >
            {footer}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
