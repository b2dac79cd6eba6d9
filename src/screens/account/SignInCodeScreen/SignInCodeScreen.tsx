import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { showToast } from '@/src/components/feedback/showToast';
import { TextField } from '@/src/components/input/TextField';
import { CODE_LENGTH, extractCode } from '@/src/features/account/signIn';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useStoreState } from '@/src/hooks/useStores';
import type { RootScreenProps } from '@/src/navigation/routes';
import { getSignInErrorText } from '@/src/screens/account/signInErrorText';
import { SignInLayout } from '@/src/screens/account/SignInLayout';

import { ResendButton } from './ResendButton';
import { useStyles } from './SignInCodeScreen-styles';

/** RootNavigator removes both sign-in screens once the learner is signed in. */
export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestCode, signIn } = useStoreState('account', (state) => state);
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);

  function showError(error: unknown): void {
    setErrorText(getSignInErrorText(error, t));
  }

  const submitAction = useAsyncAction(async (submittedCode: string) => {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorText(t('account.code.incomplete'));
      return;
    }
    setErrorText(null);
    await signIn(email, submittedCode);
    showToast(t('account.signedIn'), 'success');
  }, showError);

  const resendAction = useAsyncAction(async () => {
    setErrorText(null);
    await requestCode(email);
    setCode('');
    showToast(t('account.code.resent'));
  }, showError);

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    // Submitting an unchanged code again would use up one of its 5 attempts.
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorText(null);
    if (nextCode.length === CODE_LENGTH) void submitAction.run(nextCode);
  }

  return (
    <SignInLayout
      title={t('account.code.title')}
      message={t('account.code.message', { email })}
      hasError={errorText !== null}
      submitButton={
        <Button
          label={t('account.signIn')}
          loading={submitAction.isRunning}
          onPress={() => submitAction.run(code)}
        />
      }
    >
      {/* `maxLength` would truncate a pasted code that contains spaces. */}
      <TextField
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        error={errorText}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.codeInput}
      />
      <ResendButton email={email} loading={resendAction.isRunning} onPress={resendAction.run} />
    </SignInLayout>
  );
}
