import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

interface FlagBannerProps {
  childName: string;
  flaggedCount: number;
  onPress: () => void;
}

export function FlagBanner({ childName, flaggedCount, onPress }: FlagBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="flag" tone="attention" size={36} />}
        title={t('review.flagBanner', { name: childName, count: flaggedCount })}
        onPress={onPress}
        testID="review-flag-banner"
      />
    </Card>
  );
}
