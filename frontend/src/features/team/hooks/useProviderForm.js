import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { createProvider, updateProvider } from '../api/teamApi';

import { useTeamRequest } from './useTeamRequest';

import { useToast } from '@/components/ToastProvider';
import { useSaveForm } from '@/components/useSaveForm';
import { useAuth } from '@/context/AuthContext';
import { formatAbn, removeSeparators } from '@/domain/identifiers';
import { MAX_LENGTH } from '@/domain/limits';
import { cleanText } from '@/domain/text';
import { abnSchema, buildTextSchema } from '@/domain/textSchema';

const providerSchema = object({
  name: buildTextSchema(MAX_LENGTH.businessName).required('team.form.nameRequired'),
  abn: abnSchema,
});

/** The form that sets up the account's provider, or edits it once there is one. */
export function useProviderForm() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { provider, businessName, abn: ownAbn } = useAuth().user;
  const sendTeamRequest = useTeamRequest();
  const { name = '', abn = '' } = provider ?? { name: businessName, abn: ownAbn };

  return useSaveForm({
    schema: providerSchema,
    defaultValues: { name, abn: formatAbn(abn) },
    async saveValues(values) {
      await sendTeamRequest(provider ? updateProvider : createProvider, {
        name: cleanText(values.name),
        abn: removeSeparators(values.abn) || null,
      });
      if (!provider) showToast(t('team.setup.done'));
    },
  });
}
