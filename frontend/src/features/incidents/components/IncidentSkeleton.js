import { Card } from '@/components/Card';
import { Placeholder, SkeletonFrame } from '@/components/Skeleton';
import { Column } from '@/components/Stack';

const VALUE_WIDTHS = ['100%', '60%', '75%'];

/** Stands in for an incident's heading, deadline and record. */
export function IncidentSkeleton() {
  return (
    <SkeletonFrame>
      <Column gap="sm">
        <Placeholder width="55%" height={22} />
        <Placeholder width="75%" />
      </Column>
      <Placeholder height={80} corner="control" />
      <Card>
        <Column gap="lg">
          <Placeholder width="40%" height={16} />
          <Placeholder height={64} corner="control" />
          {VALUE_WIDTHS.map((width) => (
            <Column key={width} gap="sm">
              <Placeholder width="25%" height={10} />
              <Placeholder width={width} />
            </Column>
          ))}
        </Column>
      </Card>
    </SkeletonFrame>
  );
}
