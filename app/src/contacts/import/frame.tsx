import type { ReactNode } from 'react';
import { ScrollScreen, useIsDesk } from '@/ui';

export function ImportFrame(props: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const back = useIsDesk() ? undefined : '/contacts';
  return <ScrollScreen sunken title="Import contacts" back={back} {...props} />;
}
