import { Card } from '@/components/Card';
import { Placeholder, SkeletonFrame } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';

/** Stands in for a session's heading, verification banner, map and notes. */
export function SessionSkeleton() {
  return (
    <SkeletonFrame>
      <Row>
        <Column gap="sm" isFlexible>
          <Placeholder width="70%" height={22} />
          <Placeholder width="85%" />
        </Column>
        <Placeholder width={56} height={56} />
      </Row>
      <Placeholder height={64} corner="control" />
      <Placeholder height={220} corner="card" />
      <Card>
        <Placeholder width="25%" height={16} />
        <Placeholder />
        <Placeholder width="60%" />
      </Card>
    </SkeletonFrame>
  );
}
