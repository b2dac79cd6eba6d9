import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';

import { useStoreState } from '@/src/hooks/useStores';
import { SignInCodeScreen } from '@/src/screens/account/SignInCodeScreen/SignInCodeScreen';
import { SignInEmailScreen } from '@/src/screens/account/SignInEmailScreen/SignInEmailScreen';
import { AboutDataScreen } from '@/src/screens/atlas/AboutDataScreen/AboutDataScreen';
import { AtlasDetailScreen } from '@/src/screens/atlas/AtlasDetailScreen/AtlasDetailScreen';
import { CreateClassQuizScreen } from '@/src/screens/classQuiz/CreateClassQuizScreen/CreateClassQuizScreen';
import { JoinClassQuizScreen } from '@/src/screens/classQuiz/JoinClassQuizScreen/JoinClassQuizScreen';
import { LicensesScreen } from '@/src/screens/legal/LicensesScreen/LicensesScreen';
import { PrivacyScreen } from '@/src/screens/legal/PrivacyScreen/PrivacyScreen';
import { TermsScreen } from '@/src/screens/legal/TermsScreen/TermsScreen';
import { OnboardingScreen } from '@/src/screens/plan/OnboardingScreen/OnboardingScreen';
import { PlanEditScreen } from '@/src/screens/plan/PlanEditScreen/PlanEditScreen';
import { MasteryMapScreen } from '@/src/screens/progress/MasteryMapScreen/MasteryMapScreen';
import { MixUpScreen } from '@/src/screens/progress/MixUpScreen/MixUpScreen';
import { QuizScreen } from '@/src/screens/quiz/QuizScreen/QuizScreen';
import { ResultsScreen } from '@/src/screens/quiz/ResultsScreen/ResultsScreen';
import { SessionSetupScreen } from '@/src/screens/quiz/SessionSetupScreen/SessionSetupScreen';
import { DiagnosticsScreen } from '@/src/screens/settings/DiagnosticsScreen/DiagnosticsScreen';
import { PaywallScreen } from '@/src/screens/subscription/PaywallScreen/PaywallScreen';
import { useTheme } from '@/src/theme/ThemeProvider';

import { createNavigationTheme } from './navigationTheme';
import { renderScreenLayout } from './renderScreenLayout';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useClassLinks } from './useClassLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const hasPlan = useStoreState('plan', (state) => state.plan !== null);
  const isSignedIn = useStoreState('account', (state) => state.session !== null);
  const refreshNow = useStoreState('time', (state) => state.refreshNow);
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [hasTabs, setHasTabs] = useState(false);
  useClassLinks(navigation, hasTabs);

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onStateChange={refreshNow}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        {hasPlan ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              listeners={{ focus: () => setHasTabs(true) }}
            />
            <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
            {/* Swipe-back would compete with panning the map. */}
            <Stack.Screen name="Quiz" component={QuizScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="JoinClassQuiz" component={JoinClassQuizScreen} />
            <Stack.Screen name="CreateClassQuiz" component={CreateClassQuizScreen} />
            <Stack.Screen name="AtlasDetail" component={AtlasDetailScreen} />
            <Stack.Screen name="AboutData" component={AboutDataScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            {/* From iOS 26, a swipe anywhere on the map would otherwise go back. */}
            <Stack.Screen
              name="MasteryMap"
              component={MasteryMapScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="MixUp" component={MixUpScreen} />
            <Stack.Screen name="PlanEdit" component={PlanEditScreen} />
            <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {!isSignedIn && (
          <>
            <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
