import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AtlasButton } from '@/src/components/atlas/AtlasButton';
import { Flag } from '@/src/components/flag/Flag';
import { Icon } from '@/src/components/icon/Icon';
import { ListRow } from '@/src/components/list/ListRow';
import { SkillMasteryList } from '@/src/components/stats/SkillMasteryList';
import { Swatch } from '@/src/components/stats/Swatch';
import { getCountry } from '@/src/data/countries';
import type { MasteryLevel } from '@/src/features/review/mastery';
import { MASTERY_COLORS } from '@/src/theme/masteryColors';

import { useStyles } from './MasteryMapScreen-styles';

interface MasteryListRowProps {
  countryId: string;
  level: MasteryLevel;
  isExpanded: boolean;
  onExpandedIdChange: (countryId: string | null) => void;
}

export const MasteryListRow = memo(function MasteryListRow({
  countryId,
  level,
  isExpanded,
  onExpandedIdChange,
}: MasteryListRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = getCountry(countryId);
  const levelName = t(`progress.mastery.level.${level}`);

  return (
    <>
      <ListRow
        title={name}
        subtitle={levelName}
        left={<Flag countryId={countryId} width={45} height={30} />}
        right={
          <>
            <Swatch color={MASTERY_COLORS[level]} />
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
          </>
        }
        aria-label={t('progress.map.country', { name, level: levelName })}
        aria-expanded={isExpanded}
        onPress={() => onExpandedIdChange(isExpanded ? null : countryId)}
      />
      {isExpanded && (
        <View style={styles.rowDetails}>
          <SkillMasteryList countryId={countryId} />
          <AtlasButton countryId={countryId} />
        </View>
      )}
    </>
  );
});
