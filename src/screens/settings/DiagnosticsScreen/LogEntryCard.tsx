import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import type { DiagnosticEntry } from '@/src/types/diagnostics';

import { useStyles } from './DiagnosticsScreen-styles';

const KIND_ICONS = {
  event: { name: 'information-circle-outline', color: 'textMuted' },
  error: { name: 'alert-circle', color: 'textError' },
} as const;

export function LogEntryCard({ entry }: { entry: DiagnosticEntry }): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const kind = t(`diagnostics.kinds.${entry.kind}`);
  const time = new Date(entry.loggedAt).toLocaleString(i18n.language, {
    dateStyle: 'medium',
    timeStyle: 'medium',
  });

  return (
    <Card accessible style={styles.card}>
      <Icon {...KIND_ICONS[entry.kind]} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{entry.name}</AppText>
        {entry.detail !== '' && <AppText>{entry.detail}</AppText>}
        <AppText variant="caption">{t('diagnostics.entryCaption', { kind, time })}</AppText>
      </View>
    </Card>
  );
}
