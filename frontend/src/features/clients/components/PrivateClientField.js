import { useTranslation } from 'react-i18next';

import { CheckboxField } from '@/components/CheckboxField';
import { RowGroup } from '@/components/RowGroup';

export function PrivateClientField({ provider, value, onChange }) {
  const { t } = useTranslation();
  const descriptionKey = value ? 'privateDescription' : 'teamDescription';

  return (
    <RowGroup>
      <CheckboxField
        label={t('clients.team.private')}
        description={t(`clients.team.${descriptionKey}`, { name: provider.name })}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
