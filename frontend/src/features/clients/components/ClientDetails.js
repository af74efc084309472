import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { LabelledValue } from '@/components/LabelledValue';
import { formatDate } from '@/locales/format';

function listDetails({ fundingType, fundingRef, dob, address, notes }) {
  return [
    { key: 'address', value: address },
    { key: 'notes', value: notes },
    { key: `fundingRef.${fundingType}`, value: fundingRef },
    { key: 'dob', value: dob && formatDate(dob) },
  ].filter(({ value }) => value);
}

export function ClientDetails({ client }) {
  const { t } = useTranslation();
  const details = listDetails(client);

  return (
    details.length > 0 && (
      <Card>
        {details.map(({ key, value }) => (
          <LabelledValue key={key} label={t(`clients.page.details.${key}`)} value={value} />
        ))}
      </Card>
    )
  );
}
