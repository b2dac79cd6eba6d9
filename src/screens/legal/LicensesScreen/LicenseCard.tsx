import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Icon } from '@/src/components/icon/Icon';
import { ListRow } from '@/src/components/list/ListRow';
import { AppText } from '@/src/components/text/AppText';
import type { License } from '@/src/types/license';

import { useStyles } from './LicensesScreen-styles';

export function LicenseCard({ license }: { license: License }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card style={styles.card}>
      <ListRow
        title={license.id}
        value={t('legal.licenses.text')}
        right={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="caption" color="textBody" style={styles.text}>
          {license.text}
        </AppText>
      )}
      {license.notices.map(({ names, copyrights }) => (
        <View key={copyrights.join()} accessible>
          <AppText variant="captionStrong">{names.join(', ')}</AppText>
          {copyrights.map((copyright) => (
            <AppText key={copyright} variant="caption">
              {copyright}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}
