import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { EmptyState } from '@/src/components/feedback/EmptyState';

interface NoMatchesProps {
  /** The number of matches without the area filter. */
  worldMatchCount: number;
  onSearchWorld: () => void;
}

export function NoMatches({ worldMatchCount, onSearchWorld }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();

  if (worldMatchCount === 0) {
    return (
      <EmptyState
        mood="surprised"
        title={t('atlas.list.noMatchTitle')}
        message={t('atlas.list.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      title={t('atlas.list.noMatchInAreaTitle')}
      message={t('atlas.list.noMatchInAreaMessage', { count: worldMatchCount })}
    >
      <Button label={t('atlas.list.searchWorld')} onPress={onSearchWorld} />
    </EmptyState>
  );
}
