import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getWorkerName } from '../teamText';

import { SentInvitationCard } from './SentInvitationCard';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { countUsedSeats } from '@/domain/providers';
import { formatDeviceDate } from '@/locales/format';
import { ROUTES } from '@/navigation/routes';

function WorkerRow({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, email, leftAt } = worker;
  const name = getWorkerName(t, worker);
  const leftDate = leftAt && formatDeviceDate(leftAt);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={leftAt ? t('team.leftOn', { date: leftDate }) : email}
      onPress={() => navigation.navigate(ROUTES.WORKER, { id, name })}
    />
  );
}

function WorkerSection({ title, workers }) {
  return (
    workers.length > 0 && (
      <>
        <SectionHeader title={title} />
        <RowGroup>
          {workers.map((worker) => (
            <WorkerRow key={worker.id} worker={worker} />
          ))}
        </RowGroup>
      </>
    )
  );
}

export function TeamRoster({ provider }) {
  const { t } = useTranslation();
  const { workers, formerWorkers, invitations, seatLimit } = provider;
  const usedCount = countUsedSeats(provider);
  const seatText = t('team.seats.long', { used: usedCount, limit: seatLimit });

  return (
    <>
      <Card title={seatText}>
        <ProgressBar fraction={usedCount / seatLimit} label={seatText} />
        <Text variant="caption" color="secondaryText">
          {t('team.seats.hint', { count: usedCount })}
        </Text>
      </Card>
      <WorkerSection title={t('team.workers')} workers={workers} />
      {invitations.length > 0 && <SectionHeader title={t('team.invitations')} />}
      {invitations.map((invitation) => (
        <SentInvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <WorkerSection title={t('team.formerWorkers')} workers={formerWorkers} />
    </>
  );
}
