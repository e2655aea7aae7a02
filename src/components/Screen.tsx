import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, use } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '../config/layout';
import { applyOpacity, useColors } from '../config/theme';
import { OfflineBanner } from './OfflineBanner';
import { ToastHost } from './ToastHost';

export interface ScreenProps {
  /** Usually a `ScreenHeader`. */
  header?: ReactNode;
  children: ReactNode;
  /** The primary action, fixed above the keyboard, the tab bar or the home indicator. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  surface?: 'background' | 'card';
  /** False on a screen that works offline. */
  hasOfflineBanner?: boolean;
  /** False when the content draws under the home indicator and applies that inset itself. */
  hasBottomInset?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  testID?: string;
}

/** The frame of every screen: safe areas, keyboard avoidance, tablet width, banner and toast. */
export function Screen({
  header,
  children,
  footer,
  isScrollable = true,
  surface = 'background',
  hasOfflineBanner = true,
  hasBottomInset = true,
  refreshControl,
  testID,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasBottomInset && !isAboveTabBar ? insets.bottom : 0;

  return (
    <View
      testID={testID}
      style={[
        styles.fill,
        {
          backgroundColor: colors[surface],
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {/* Android also needs padding, because an edge-to-edge window does not resize. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        {hasOfflineBanner && <OfflineBanner />}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.scrollContent}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && (
            <LinearGradient
              colors={[applyOpacity(colors[surface], 0), colors[surface]]}
              style={styles.footerFade}
            />
          )}
          <ToastHost />
        </View>
        {footer && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.footer}
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: CARD_GAP, padding: SCREEN_PADDING, paddingTop: SPACING.sm },
  // As tall as the content's padding, so it covers only content that scrolls under the footer.
  footerFade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: SCREEN_PADDING,
    pointerEvents: 'none',
  },
  // With large text on a small phone, an error and two buttons could otherwise fill the screen.
  footer: { flexGrow: 0, maxHeight: '60%' },
  footerContent: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
