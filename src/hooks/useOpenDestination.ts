import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { hasAccess } from '@/src/features/entitlement/access';
import { hasProAccess } from '@/src/features/entitlement/validity';
import type { Destination } from '@/src/types/destination';

import { useServices, useStores } from './useStores';

const ACTION_CREATORS = {
  navigate: (name: string, params?: object) => CommonActions.navigate(name, params, { pop: true }),
  push: StackActions.push,
  replace: StackActions.replace,
};

type OpenDestination = (destination: Destination, method?: keyof typeof ACTION_CREATORS) => void;

/** The one way into anything that may need Pro: opens the destination, or the Paywall with it. */
export function useOpenDestination(): OpenDestination {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { entitlement, progress, quiz, time } = useStores();

  return useCallback(
    (destination, method = 'navigate') => {
      // The second tap of a double tap can arrive after the screen has lost focus.
      if (!navigation.isFocused()) return;
      const now = clock.getNow();
      const isPro = hasProAccess(entitlement.getState().entitlements, now);
      const { coachingUsage } = progress.getState().progress;
      const createAction = ACTION_CREATORS[method];

      if (!hasAccess(destination, { isPro, coachingUsage, now })) {
        // The Paywall closes itself if Pro is valid at the time that it renders with.
        time.getState().refreshNow();
        navigation.navigate('Paywall', { destination });
      } else if (destination.type === 'atlasEntry') {
        navigation.dispatch(createAction('AtlasDetail', { countryId: destination.countryId }));
      } else if (destination.type === 'sessionSetup') {
        navigation.dispatch(createAction('SessionSetup', { mode: destination.mode }));
      } else if (quiz.getState().startSession(destination.request)) {
        navigation.dispatch(createAction('Quiz'));
      }
    },
    [navigation, clock, entitlement, progress, quiz, time],
  );
}
