import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FAKE_BILLING_BEHAVIORS, type FakeBilling } from '@/dev/fakes/createFakeBilling';
import { Button } from '@/src/components/button/Button';
import { ChipGroup } from '@/src/components/selection/ChipGroup';
import { SectionLabel } from '@/src/components/text/SectionLabel';

const PURCHASE_OPTIONS = [
  { value: 'none', label: 'Free' },
  { value: 'active', label: 'Pro' },
  { value: 'restorable', label: 'Restorable' },
];

const BEHAVIOR_OPTIONS = FAKE_BILLING_BEHAVIORS.map((value) => ({ value, label: value }));

export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement {
  const { behavior, purchase } = useStore(billing.state);

  function handlePurchaseChange(status: string): void {
    if (status === 'restorable') {
      billing.addRestorablePurchase();
    } else {
      billing.setPro(status === 'active');
    }
  }

  return (
    <>
      <View>
        <SectionLabel>Purchase</SectionLabel>
        <ChipGroup
          label="Purchase"
          options={PURCHASE_OPTIONS}
          value={purchase?.status ?? 'none'}
          onChange={handlePurchaseChange}
        />
      </View>
      {purchase?.status === 'pending' && (
        <Button
          label="Approve pending purchase"
          variant="secondary"
          onPress={billing.approvePendingPurchase}
        />
      )}
      <View>
        <SectionLabel>Store behavior</SectionLabel>
        <ChipGroup
          label="Store behavior"
          options={BEHAVIOR_OPTIONS}
          value={behavior}
          onChange={billing.setBehavior}
        />
      </View>
    </>
  );
}
