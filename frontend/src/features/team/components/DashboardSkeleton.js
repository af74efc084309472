import { Card } from '@/components/Card';
import { Placeholder, Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';

const BAR_WIDTHS = ['100%', '85%', '70%', '50%'];

export function DashboardSkeleton() {
  return (
    <Skeleton cardCount={2}>
      <Card>
        <Column gap="lg">
          <Placeholder width="55%" height={16} />
          {BAR_WIDTHS.map((width) => (
            <Column key={width} gap="sm">
              <Placeholder width="35%" />
              <Placeholder width={width} height={8} />
            </Column>
          ))}
        </Column>
      </Card>
    </Skeleton>
  );
}
