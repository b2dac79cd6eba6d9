import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getStory } from '@/src/data/stories';
import { spacing } from '@/src/theme/tokens';
import type { StoryEntry } from '@/src/types/country';

export function StoryCards({ countryId }: { countryId: string }): ReactElement {
  const { t } = useTranslation();
  const { culture, landmarks, food } = getStory(countryId);

  return (
    <>
      <Card>
        <SectionLabel>{t('atlas.entry.culture')}</SectionLabel>
        <AppText>{culture}</AppText>
      </Card>
      <StoryListCard title={t('atlas.entry.landmarks')} entries={landmarks} />
      <StoryListCard title={t('atlas.entry.food')} entries={food} />
    </>
  );
}

function StoryListCard({ title, entries }: { title: string; entries: StoryEntry[] }): ReactElement {
  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.entries}>
        {entries.map(({ name, blurb }) => (
          <View key={name} accessible>
            <AppText variant="cardTitle">{name}</AppText>
            <AppText>{blurb}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entries: { gap: spacing.lg },
});
