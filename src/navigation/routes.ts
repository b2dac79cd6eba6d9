import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SessionSummary } from '@/src/features/quiz/summary';
import type { Destination } from '@/src/types/destination';
import type { AreaScope, SetupMode } from '@/src/types/quiz';

export type TabParamList = {
  Home: undefined;
  Atlas: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SessionSetup: { mode: SetupMode };
  Quiz: undefined;
  Results: { summary: SessionSummary };
  JoinClassQuiz: { code: string } | undefined;
  CreateClassQuiz: undefined;
  AtlasDetail: { countryId: string };
  AboutData: undefined;
  Paywall: { destination: Destination } | undefined;
  MasteryMap: { area: AreaScope };
  MixUp: { countryIds: [string, string] };
  PlanEdit: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  Diagnostics: undefined;
  Privacy: undefined;
  Terms: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Types `useNavigation()` throughout the app.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
