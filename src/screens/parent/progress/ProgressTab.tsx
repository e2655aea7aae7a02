import type { ReactElement } from 'react';

import { ChildTabScreen } from '../../../components/family/ChildTabScreen';
import type { ChildTabProps } from '../../../navigation/childTabs';

export function ProgressTab({ child }: ChildTabProps<'Progress'>): ReactElement {
  return <ChildTabScreen child={child}>{null}</ChildTabScreen>;
}
