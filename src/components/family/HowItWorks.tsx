import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';

const STEPS = [
  { key: 'upload', icon: 'camera', tone: 'primary' },
  { key: 'review', icon: 'checkmark-circle', tone: 'green' },
  { key: 'play', icon: 'star', tone: 'orange' },
] as const;

export function HowItWorks(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('family.home.howItWorks.heading')} />
      <Card isPadded={false}>
        {STEPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`family.home.howItWorks.${key}.title`)}
            subtitle={t(`family.home.howItWorks.${key}.detail`)}
          />
        ))}
      </Card>
    </>
  );
}
