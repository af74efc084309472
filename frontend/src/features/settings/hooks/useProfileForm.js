import { object, string } from 'yup';

import { useSaveForm } from '@/components/useSaveForm';
import { useAuth } from '@/context/AuthContext';
import { useSaveProfile } from '@/context/useSaveProfile';
import { formatAbn, removeSeparators } from '@/domain/identifiers';
import { MAX_LENGTH } from '@/domain/limits';
import { abnSchema, buildTextSchema } from '@/domain/textSchema';

const profileSchema = object({
  name: buildTextSchema(MAX_LENGTH.name).required('auth.onboarding.nameRequired'),
  businessName: buildTextSchema(MAX_LENGTH.businessName),
  abn: abnSchema,
  role: string(),
  supportedName: buildTextSchema(MAX_LENGTH.name),
});

/** Without Home, an open session could be neither ended nor finalised. */
function forbidViewerRole(schema) {
  return schema.shape({ role: string().notOneOf(['viewer'], 'settings.profile.openSession') });
}

/** `selfClient` is the person supported, if the user has ever had the role `recipient`. */
export function useProfileForm({ selfClient, hasOpenSessions }) {
  const { name, role, businessName = '', abn = '' } = useAuth().user;
  const saveProfile = useSaveProfile();
  const stored = { name, role, businessName, abn };

  function saveValues({ supportedName, ...values }) {
    const profile = { ...values, abn: removeSeparators(values.abn) };
    const changes = Object.entries(profile).filter(([field, value]) => value !== stored[field]);
    return saveProfile({ ...Object.fromEntries(changes), supportedName: supportedName.trim() });
  }

  return useSaveForm({
    schema: hasOpenSessions && role !== 'viewer' ? forbidViewerRole(profileSchema) : profileSchema,
    defaultValues: { ...stored, abn: formatAbn(abn), supportedName: selfClient?.name ?? '' },
    saveValues,
  });
}
