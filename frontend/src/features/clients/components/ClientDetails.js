import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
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
        <Column gap="md">
          {details.map(({ key, value }) => (
            <Column key={key} accessible>
              <Text variant="caption" color="secondaryText">
                {t(`clients.page.details.${key}`)}
              </Text>
              <Text>{value}</Text>
            </Column>
          ))}
        </Column>
      </Card>
    )
  );
}
