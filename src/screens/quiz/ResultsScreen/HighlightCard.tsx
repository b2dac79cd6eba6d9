import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Icon, type IconName } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';

import { useStyles } from './ResultsScreen-styles';

interface HighlightCardProps {
  icon: IconName;
  label: string;
  title: string;
}

export function HighlightCard({ icon, label, title }: HighlightCardProps): ReactElement {
  const styles = useStyles();

  return (
    <Card accessible tone="accent" style={styles.highlight}>
      <Icon name={icon} size={32} color="textOnFill" />
      <View style={styles.fill}>
        <AppText variant="label" color="textOnFill">
          {label}
        </AppText>
        <AppText variant="cardTitle" color="textOnFill">
          {title}
        </AppText>
      </View>
    </Card>
  );
}
