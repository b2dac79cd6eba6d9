import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { Screen } from '@/src/components/layout/Screen';
import { ListCard } from '@/src/components/list/ListCard';
import { AreaPicker } from '@/src/components/selection/AreaPicker';
import { getCountry } from '@/src/data/countries';
import { sortByName } from '@/src/features/atlas/names';
import type { MasteryLevels } from '@/src/features/progress/masteryLevels';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { getScopeKey } from '@/src/features/quiz/scope';
import type { AreaScope } from '@/src/types/quiz';

import { MasteryListRow } from './MasteryListRow';

interface MasteryListViewProps {
  header: ReactNode;
  area: AreaScope;
  onAreaChange: (area: AreaScope) => void;
  levels: MasteryLevels;
}

/** The map's information as an alphabetical list, which a screen reader can traverse. */
export function MasteryListView({
  header,
  area,
  onAreaChange,
  levels,
}: MasteryListViewProps): ReactElement {
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const areaCountries = useMemo(() => sortByName(getAreaCountryIds(area).map(getCountry)), [area]);

  return (
    <Screen wide scroll={false} header={header}>
      <AreaPicker horizontal value={area} onChange={onAreaChange} />
      <ListCard
        // A new key starts another area at the top.
        key={getScopeKey(area)}
        data={areaCountries}
        renderItem={({ item: { id } }) => (
          <MasteryListRow
            countryId={id}
            level={levels[id]}
            isExpanded={id === expandedId}
            onExpandedIdChange={setExpandedId}
          />
        )}
      />
    </Screen>
  );
}
