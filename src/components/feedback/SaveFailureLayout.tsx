import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useStoreState } from '@/src/hooks/useStores';
import { defineStyles } from '@/src/theme/defineStyles';

/** Shows a banner below `children` for as long as writes to storage fail. */
export function SaveFailureLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFailing = useStoreState('saveStatus', (state) => state.isFailing);
  const message = t('storage.saveFailed');
  useAnnouncement(isFailing ? message : null);

  return (
    <>
      <SafeAreaInsetsContext value={isFailing ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isFailing && (
        <View style={[styles.banner, { paddingBottom: insets.bottom }]}>
          <AppText
            role="alert"
            variant="captionStrong"
            color="textOnFill"
            align="center"
            style={styles.text}
          >
            {message}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  banner: { backgroundColor: colors.error },
  text: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
