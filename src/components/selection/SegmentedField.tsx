import type { ReactElement } from 'react';

import { SectionLabel } from '@/src/components/text/SectionLabel';

import { SegmentedControl } from './SegmentedControl';
import type { SingleSelectProps } from './types';

/** A `SegmentedControl` below its visible label. */
export function SegmentedField<Value>(props: SingleSelectProps<Value>): ReactElement {
  return (
    <>
      <SectionLabel>{props.label}</SectionLabel>
      <SegmentedControl {...props} />
    </>
  );
}
