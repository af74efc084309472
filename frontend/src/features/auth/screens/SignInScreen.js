import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import { AuthLayout } from '../components/AuthLayout';

import { Button } from '@/components/Button';
import { EmailField } from '@/components/EmailField';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormField } from '@/components/FormField';
import { useAuth } from '@/context/AuthContext';
import { emailSchema } from '@/domain/textSchema';
import { ROUTES } from '@/navigation/routes';

const signInSchema = object({ email: emailSchema });

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, requestCode } = useAuth();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: user ? user.email : '' },
  });
  const codeRequest = useMutation({
    mutationFn: ({ email }) => requestCode(email),
    onSuccess: (_, { email }) => navigation.navigate(ROUTES.VERIFY_CODE, { email }),
  });
  const submitForm = handleSubmit((values) => {
    // The next screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    codeRequest.mutate(values);
  });

  return (
    <AuthLayout
      title={t(user ? 'auth.signIn.titleAgain' : 'auth.signIn.title')}
      message={t('auth.signIn.message')}
    >
      <FormField
        control={control}
        name="email"
        component={EmailField}
        label={t('auth.signIn.email')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {codeRequest.error && <ErrorBanner error={codeRequest.error} />}
      <Button
        label={t('auth.signIn.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
