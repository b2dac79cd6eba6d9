import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { findLinkedCode } from '@/src/features/classQuiz/classLink';
import { useServices } from '@/src/hooks/useStores';

import type { RootStackParamList } from './routes';

/**
 * Opens class quiz links, holding one back until `canNavigate`. The navigator has no `linking`
 * configuration, so that no URL can open another route and bypass the access check.
 */
export function useClassLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  canNavigate: boolean,
): void {
  const { links } = useServices();
  const [params, setParams] = useState<{ code: string } | null>(null);

  useEffect(
    () =>
      links.subscribe((url) => {
        const code = findLinkedCode(url);
        if (code) setParams({ code });
      }),
    [links],
  );

  useEffect(() => {
    const state = canNavigate ? navigation.getRootState() : undefined;
    if (!params || !state) return;
    // Closes every screen above the tabs, so a running quiz asks for its leave confirmation.
    const routes = [state.routes[0], { name: 'JoinClassQuiz', params }];
    navigation.dispatch({
      ...CommonActions.reset({ ...state, index: 1, routes }),
      target: state.key,
    });
  }, [navigation, params, canNavigate]);
}
