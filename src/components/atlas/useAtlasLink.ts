import { getCountry } from '@/src/data/countries';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import type { Destination } from '@/src/types/destination';

interface AtlasLink {
  name: string;
  isLocked: boolean;
  openEntry: () => void;
}

export function useAtlasLink(countryId: string): AtlasLink {
  const openDestination = useOpenDestination();
  const hasAccess = useHasAccess();
  const destination: Destination = { type: 'atlasEntry', countryId };

  return {
    name: getCountry(countryId).name,
    isLocked: !hasAccess(destination),
    openEntry: () => openDestination(destination),
  };
}
