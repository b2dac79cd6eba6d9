import { getCountry } from '@/src/data/countries';
import type { SessionRequest } from '@/src/types/quiz';

/** A map question opens on its country's region in a regional session, otherwise on its continent. */
export function getOpeningFrame(request: SessionRequest, countryId: string): string {
  const options = request.mode === 'class' ? request.quiz : request;
  const hasRegionScope = 'scope' in options && options.scope.type === 'region';
  const { region, continent } = getCountry(countryId);
  return hasRegionScope ? region : continent;
}
