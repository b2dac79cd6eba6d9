import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { TextField } from '@/src/components/input/TextField';
import { parseEmail } from '@/src/features/account/signIn';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useStoreState } from '@/src/hooks/useStores';
import type { RootScreenProps } from '@/src/navigation/routes';
import { getSignInErrorText } from '@/src/screens/account/signInErrorText';
import { SignInLayout } from '@/src/screens/account/SignInLayout';

export function SignInEmailScreen({ navigation }: RootScreenProps<'SignInEmail'>): ReactElement {
  const { t } = useTranslation();
  const requestCode = useStoreState('account', (state) => state.requestCode);
  const lastEmail = useStoreState('account', (state) => state.lastCodeRequest?.email);
  const [emailText, setEmailText] = useState(lastEmail ?? '');
  const [errorText, setErrorText] = useState<string | null>(null);

  const submitAction = useAsyncAction(
    async () => {
      const email = parseEmail(emailText);
      if (!email) {
        setErrorText(t('account.email.invalid'));
        return;
      }
      setErrorText(null);
      // The next screen's KeyboardAvoidingView ignores a keyboard that is open when it mounts.
      Keyboard.dismiss();
      await requestCode(email);
      if (navigation.isFocused()) navigation.navigate('SignInCode', { email });
    },
    (error) => setErrorText(getSignInErrorText(error, t)),
  );

  function changeEmail(text: string): void {
    setEmailText(text);
    setErrorText(null);
  }

  return (
    <SignInLayout
      title={t('account.email.title')}
      message={t('account.email.message')}
      hasError={errorText !== null}
      submitButton={
        <Button
          label={t('account.email.submit')}
          loading={submitAction.isRunning}
          onPress={submitAction.run}
        />
      }
    >
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        hint={t('account.email.hint')}
        error={errorText}
        value={emailText}
        onChangeText={changeEmail}
        onSubmitEditing={submitAction.run}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
    </SignInLayout>
  );
}
