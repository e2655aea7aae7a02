import { sumSubjectTotals } from '@pagesprout/domain/subject';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabIcon } from '../components/family/TabIcon';
import { PendingScreen } from '../components/PendingScreen';
import { SPACING } from '../config/layout';
import { createThemedStyles, useColors } from '../config/theme';
import { TEXT_STYLES } from '../config/typography';
import { useChild } from '../hooks/useChildren';
import { combineLiveData } from '../hooks/useLiveData';
import { useSubjects } from '../hooks/useSubjects';
import { DevicesTab } from '../screens/parent/devices/DevicesTab';
import { ProgressTab } from '../screens/parent/progress/ProgressTab';
import { ReviewTab } from '../screens/parent/review/ReviewTab';
import { SubjectsTab } from '../screens/parent/SubjectsTab';
import type { ChildTabParams } from './childTabs';
import type { ParentScreenProps } from './parentStack';

const Tabs = createBottomTabNavigator<ChildTabParams>();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
  Subjects: 'library',
  Review: 'checkmark-circle',
  Progress: 'stats-chart',
  Devices: 'tablet-portrait',
} as const;

export function ChildDetailNavigator({ route }: ParentScreenProps<'ChildDetail'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { childId } = route.params;
  const details = combineLiveData({ child: useChild(childId), subjects: useSubjects(childId) });

  if (details.status !== 'ready') {
    return <PendingScreen liveData={details} skeletonHeights={[144, 72, 72]} />;
  }

  const { pendingCount, flaggedCount } = sumSubjectTotals(details.data.subjects);
  const reviewCount = pendingCount + flaggedCount;

  function getTabOptions(name: keyof ChildTabParams): BottomTabNavigationOptions {
    return {
      title: t(`family.tabs.${name}`),
      tabBarButtonTestID: `tab-${name.toLowerCase()}`,
      tabBarIcon: ({ focused }) => (
        <TabIcon
          name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          isFocused={focused}
          badgeCount={name === 'Review' ? reviewCount : 0}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.tones.primary.foreground,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.captionStrong,
        // The bar's height is fixed.
        tabBarAllowFontScaling: false,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tabs.Screen name="Subjects" options={getTabOptions('Subjects')}>
        {(tabProps) => <SubjectsTab {...tabProps} {...details.data} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="Review"
        options={{
          ...getTabOptions('Review'),
          tabBarAccessibilityLabel: t('family.tabs.reviewLabel', { count: reviewCount }),
        }}
      >
        {(tabProps) => <ReviewTab {...tabProps} {...details.data} />}
      </Tabs.Screen>
      <Tabs.Screen name="Progress" options={getTabOptions('Progress')}>
        {(tabProps) => <ProgressTab {...tabProps} {...details.data} />}
      </Tabs.Screen>
      <Tabs.Screen name="Devices" options={getTabOptions('Devices')}>
        {(tabProps) => <DevicesTab {...tabProps} {...details.data} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabBar: { paddingTop: SPACING.xs / 2, borderTopColor: colors.border },
}));
