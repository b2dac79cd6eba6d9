import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/src/components/selection/SegmentedField';
import { CAPITAL_DIRECTIONS, QUESTION_COUNTS, type PracticeOptions } from '@/src/types/quiz';

interface PracticeFieldsProps<Options> {
  value: Options;
  onChange: (options: Options) => void;
}

/** The direction, for capital mode, and the question count. */
export function PracticeFields<Options extends PracticeOptions>({
  value,
  onChange,
}: PracticeFieldsProps<Options>): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {value.mode === 'capital' && (
        <SegmentedField
          label={t('setup.direction.label')}
          options={CAPITAL_DIRECTIONS.map((direction) => ({
            value: direction,
            label: t(`setup.direction.${direction}`),
          }))}
          value={value.direction}
          onChange={(direction) => onChange({ ...value, direction })}
        />
      )}
      <SegmentedField
        label={t('setup.questionCount')}
        options={QUESTION_COUNTS.map((count) => ({ value: count, label: String(count) }))}
        value={value.questionCount}
        onChange={(questionCount) => onChange({ ...value, questionCount })}
      />
    </>
  );
}
