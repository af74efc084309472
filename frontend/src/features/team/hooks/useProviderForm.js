import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { createProvider, updateProvider } from '../api/teamApi';

import { useTeamRequest } from './useTeamRequest';

import { useAuth } from '@/context/AuthContext';
import { formatAbn, isValidAbn, removeSeparators } from '@/domain/identifiers';
import { MAX_LENGTH } from '@/domain/limits';
import { cleanText } from '@/domain/text';
import { buildTextSchema } from '@/domain/textSchema';
import { useSaveForm } from '@/features/sessions/hooks/useSaveForm';

const ABN_LENGTH = 11;

const providerSchema = object({
  name: buildTextSchema(MAX_LENGTH.businessName).required('team.form.nameRequired'),
  abn: string()
    .transform(removeSeparators)
    .test('abn', (abn, { createError }) => {
      if (abn === '' || isValidAbn(abn)) return true;
      const cause = /^\d{11}$/.test(abn) ? 'abnChecksum' : 'abnLength';
      return createError({ message: `team.form.${cause}` });
    }),
});

/** The form that sets up the account's provider, or edits it once there is one. */
export function useProviderForm() {
  const { t } = useTranslation();
  const { provider, businessName, abn: ownAbn } = useAuth().user;
  const sendTeamRequest = useTeamRequest();
  const { name = '', abn = '' } = provider ?? { name: businessName, abn: ownAbn };

  const form = useSaveForm({
    schema: providerSchema,
    defaultValues: { name, abn: formatAbn(abn) },
    saveValues: (values) =>
      sendTeamRequest(provider ? updateProvider : createProvider, {
        name: cleanText(values.name),
        abn: removeSeparators(values.abn) || null,
      }),
  });
  const typedAbn = useWatch({ control: form.control, name: 'abn' });

  /** An ABN that is still being typed is not wrong yet. */
  function checkAbn(text) {
    if (removeSeparators(text).length >= ABN_LENGTH) form.trigger('abn');
    else form.clearErrors('abn');
  }

  const abnHint = t(isValidAbn(typedAbn) ? 'team.form.abnValid' : 'team.form.abnHint');
  return { ...form, checkAbn, abnHint };
}
