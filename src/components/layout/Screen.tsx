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
  /** A `sheet` is a surface of at most half the height; long content in it needs a `ScrollView`. */
  footerVariant?: 'plain' | 'sheet';
  /** Turn off when a child scrolls or handles gestures itself, such as a list or a map. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** On a tablet, uses one wide column or two columns. */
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
  const { isShort, isTwoColumn } = useScreenLayout();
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
    wide && (isTwoColumn ? styles.twoColumns : styles.wideColumn),
    fullWidth && styles.fullWidthColumn,
  ];
  const contentStyle = [columnStyle, styles.content];
  const hasFooter = Boolean(footer);
  const hasSheet = hasFooter && footerVariant === 'sheet';
  const footerStyle = [
    hasSheet ? columnStyle : styles.column,
    styles.footer,
    isShort && styles.shortFooter,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, insetStyle]}
    >
      <View style={[columnStyle, isShort ? styles.shortHeader : styles.header]}>{header}</View>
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
      <View style={[hasSheet && styles.sheet, { paddingBottom: bottomInset }]}>
        {hasFooter && <View style={footerStyle}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
