import type { ReactNode } from 'react';
import type { Resource } from '../hooks/useResource';
import { ErrorState } from './ErrorState';
import { ScreenBody } from './Screen';
import { SkeletonList } from './Skeleton';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton?: ReactNode;
  /** Draws everything under the header, including its own `ScreenBody` or `FormLayout`. */
  children: (data: Data) => ReactNode;
}

export function ResourceView<Data>({
  resource: { data, error, refresh },
  skeleton = <SkeletonList />,
  children,
}: ResourceViewProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  return (
    <ScreenBody>{error ? <ErrorState error={error} onRetry={refresh} /> : skeleton}</ScreenBody>
  );
}
