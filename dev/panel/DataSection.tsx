import { type ReactElement, useTransition } from 'react';

import { storeSampleProgress } from '@/dev/storeSampleProgress';
import { Button } from '@/src/components/button/Button';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import type { Services } from '@/src/services/services';

interface DataSectionProps {
  services: Services;
  onChange: () => void;
}

export function DataSection({ services, onChange }: DataSectionProps): ReactElement {
  const { clock, keyValueStorage, tokenStore } = services;
  const [isLoading, startLoading] = useTransition();

  async function loadSampleProgress(): Promise<void> {
    await storeSampleProgress(keyValueStorage, clock.getNow());
    onChange();
  }

  async function eraseAppData(): Promise<void> {
    const appKeys = (await keyValueStorage.getAllKeys()).filter((key) => !key.startsWith('dev/'));
    await Promise.all(appKeys.map((key) => keyValueStorage.removeItem(key)));
    await tokenStore.deleteSession();
    onChange();
  }

  return (
    <>
      <SectionLabel>Data</SectionLabel>
      <Button
        label="Load sample progress"
        variant="secondary"
        loading={isLoading}
        onPress={() => startLoading(loadSampleProgress)}
      />
      <Button label="Erase app data" variant="secondary" onPress={eraseAppData} />
    </>
  );
}
