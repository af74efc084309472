import { yupResolver } from '@hookform/resolvers/yup';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/ChoiceField';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { MAX_LENGTH } from '@/domain/limits';
import { SIGNER_ROLES } from '@/domain/signature';
import { buildTextSchema } from '@/domain/textSchema';
import { ROUTES } from '@/navigation/routes';

const ROLE_ICONS = { client: UserRound, representative: UsersRound };

const signerSchema = object({
  signerRole: string(),
  signerName: buildTextSchema(MAX_LENGTH.name).required('errors.signer_name_required'),
});

export function SignerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: yupResolver(signerSchema),
    defaultValues: route.params.signer,
  });
  const { clientName } = route.params;
  const roleOptions = SIGNER_ROLES.map((role) => ({
    value: role,
    icon: ROLE_ICONS[role],
    label: t(`evidence.signer.roles.${role}`),
    description: t(`evidence.signer.roleDescriptions.${role}`),
  }));

  function matchNameToRole(role) {
    if (role === 'client') setValue('signerName', clientName, { shouldValidate: true });
    else if (getValues('signerName') === clientName) setValue('signerName', '');
  }

  const returnToPad = handleSubmit((signer) =>
    navigation.popTo(ROUTES.SIGNATURE, { signer }, { merge: true }),
  );

  return (
    <Screen
      title={t('evidence.signer.title')}
      footer={<Button label={t('evidence.signer.confirm')} onPress={returnToPad} />}
    >
      <FormField
        control={control}
        name="signerRole"
        component={ChoiceField}
        label={t('evidence.signer.title')}
        options={roleOptions}
        onChanged={matchNameToRole}
      />
      <Card>
        <FormField
          control={control}
          name="signerName"
          label={t('evidence.signer.name')}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={returnToPad}
        />
      </Card>
    </Screen>
  );
}
