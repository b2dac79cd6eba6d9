import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ShareLogButton } from '@/src/components/diagnostics/ShareLogButton';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Screen } from '@/src/components/layout/Screen';
import { useStoreState } from '@/src/hooks/useStores';
import type { RootScreenProps } from '@/src/navigation/routes';

import { useStyles } from './DiagnosticsScreen-styles';
import { LogEntryCard } from './LogEntryCard';

export function DiagnosticsScreen({ navigation }: RootScreenProps<'Diagnostics'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = useStoreState('diagnostics', (state) => state.entries) ?? [];
  const hasEntries = entries.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('diagnostics.title')}
          subtitle={hasEntries ? t('diagnostics.entryCount', { count: entries.length }) : undefined}
          onBack={navigation.goBack}
        />
      }
      footer={<ShareLogButton />}
      scroll={!hasEntries}
    >
      {hasEntries ? (
        <FlatList
          data={[...entries].reverse()}
          renderItem={({ item }) => <LogEntryCard entry={item} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyState title={t('diagnostics.empty.title')} message={t('diagnostics.empty.message')} />
      )}
    </Screen>
  );
}
