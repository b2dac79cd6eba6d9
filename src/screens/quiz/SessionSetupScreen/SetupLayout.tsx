import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Columns } from '@/src/components/layout/Columns';
import { Screen } from '@/src/components/layout/Screen';
import { ScopeMap } from '@/src/components/quiz/ScopeMap';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { SessionRequest } from '@/src/types/quiz';
import type { Topic } from '@/src/types/review';

interface SetupLayoutProps {
  request: SessionRequest;
  startLabel: string;
  scopeField: ReactNode;
  scopeTopics: Topic[];
  /** The mode's own fields. */
  children: ReactNode;
}

export function SetupLayout({
  request,
  startLabel,
  scopeField,
  scopeTopics,
  children,
}: SetupLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useScreenLayout();
  const navigation = useNavigation();
  const openDestination = useOpenDestination();

  return (
    <Screen
      wide
      header={<ScreenHeader title={t(`mode.${request.mode}`)} onBack={navigation.goBack} />}
      footer={
        <Button label={startLabel} onPress={() => openDestination({ type: 'session', request })} />
      }
    >
      <Columns
        left={
          <>
            {isTablet && <ScopeMap countryIds={scopeTopics.map((topic) => topic.countryId)} />}
            {children}
          </>
        }
        right={scopeField}
      />
    </Screen>
  );
}
