import type { ReactElement } from 'react';

import { ChildTabScreen } from '../../../components/family/ChildTabScreen';
import type { ChildTabProps } from '../../../navigation/childTabs';

export function DevicesTab({ child }: ChildTabProps<'Devices'>): ReactElement {
  return <ChildTabScreen child={child}>{null}</ChildTabScreen>;
}
