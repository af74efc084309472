import { Card } from '@/components/Card';
import { Placeholder, RowsSkeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';

export function WorkerSkeleton() {
  return (
    <RowsSkeleton rowCounts={[2, 2]}>
      <Card>
        <Column gap="md">
          <Placeholder width="40%" height={16} />
          <Placeholder height={8} />
          <Placeholder width="60%" />
        </Column>
      </Card>
    </RowsSkeleton>
  );
}
