import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function NotesCard({ text }) {
  const { t } = useTranslation();

  return (
    <Card title={t('sessions.notes.title')}>
      <Text selectable color={text ? 'text' : 'secondaryText'}>
        {text || t('sessions.notes.none')}
      </Text>
    </Card>
  );
}
