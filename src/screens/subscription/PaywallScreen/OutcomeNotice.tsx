import type { ReactElement } from 'react';

import { Card } from '@/src/components/card/Card';
import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { useStyles } from './PaywallScreen-styles';

export function OutcomeNotice({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <Card tone="accent" style={styles.iconRow}>
      <Icon name="information-circle" color="textOnFill" />
      <AppText role="alert" variant="captionStrong" color="textOnFill" style={styles.iconRowText}>
        {message}
      </AppText>
    </Card>
  );
}
