import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { AuthLayout } from '../components/AuthLayout';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormField } from '@/components/FormField';
import { Column } from '@/components/Stack';
import { useAuth } from '@/context/AuthContext';
import { normaliseSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/credentials';

const codeSchema = object({
  code: string()
    .transform(normaliseSignInCode)
    .length(SIGN_IN_CODE_LENGTH, 'auth.verify.incompleteCode'),
});

function CodeErrorBanner({ error }) {
  const { t } = useTranslation();

  if (error.code !== 'invalid_code') return <ErrorBanner error={error} />;
  return (
    <Banner tone="error" title={t('errors.invalid_code')} message={t('auth.verify.invalidHint')} />
  );
}

export function VerifyCodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { requestCode, verifyCode } = useAuth();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const verification = useMutation({ mutationFn: ({ code }) => verifyCode(email, code) });
  const codeRequest = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => reset(),
  });
  const error = verification.error ?? codeRequest.error;

  const submitForm = handleSubmit((values) => {
    codeRequest.reset();
    verification.mutate(values);
  });

  function submitCompleteCode(text) {
    if (normaliseSignInCode(text).length === SIGN_IN_CODE_LENGTH) submitForm();
  }

  function resendCode() {
    verification.reset();
    codeRequest.mutate();
  }

  return (
    <AuthLayout title={t('auth.verify.title')} message={t('auth.verify.message', { email })}>
      <FormField
        control={control}
        name="code"
        label={t('auth.verify.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChanged={submitCompleteCode}
        onSubmitEditing={submitForm}
        contentStyle={styles.code}
      />
      {error && <CodeErrorBanner error={error} />}
      {codeRequest.isSuccess && <Banner tone="success" message={t('auth.verify.resent')} />}
      <Column gap="xs">
        <Button
          label={t('auth.verify.submit')}
          isLoading={verification.isPending}
          onPress={submitForm}
        />
        <Button
          variant="text"
          label={t('auth.verify.resend')}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      </Column>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 20, letterSpacing: 6 } });
