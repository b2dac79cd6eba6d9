import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Icon, type IconName } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { spacing } from '@/src/theme/tokens';

interface NoticeProps {
  icon: IconName;
  message: string;
}

/** A message that stays in view, and that screen readers speak when it appears. */
export function Notice({ icon, message }: NoticeProps): ReactElement {
  useAnnouncement(message);

  return (
    <Card tone="accent" style={styles.card}>
      <Icon name={icon} color="textOnFill" />
      <AppText role="alert" variant="captionStrong" color="textOnFill" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  message: { flex: 1 },
});
