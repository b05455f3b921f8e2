import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundState';

export default function UnknownRouteScreen(): ReactNode {
  return <NotFoundScreen subject="page" />;
}
