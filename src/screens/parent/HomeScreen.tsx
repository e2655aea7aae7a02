import { getNextStep, type NextStep } from '@pagesprout/domain/nextStep';
import { canAddChild } from '@pagesprout/domain/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChildCard } from '../../components/family/ChildCard';
import { HomeDoodles } from '../../components/family/HomeDoodles';
import { HowItWorks } from '../../components/family/HowItWorks';
import { NextStepHero } from '../../components/family/NextStepHero';
import { IconButton } from '../../components/IconButton';
import { LiveContent } from '../../components/LiveContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { useChildOverviews } from '../../hooks/useChildOverviews';
import { useFamily } from '../../hooks/useFamily';
import type { ParentScreenProps } from '../../navigation/parentStack';

export function HomeScreen({ navigation }: ParentScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const overviews = useChildOverviews();
  const family = useFamily().data;

  function openAddChild(): void {
    if (family && !canAddChild(family, new Date())) {
      navigation.navigate('Access', { reason: 'child_limit_reached' });
    } else {
      navigation.navigate('ChildForm', {});
    }
  }

  function openStep(step: NextStep): void {
    if (step.type === 'addChild') return openAddChild();
    const childId = step.child.id;
    switch (step.type) {
      case 'review':
      case 'checkFlags': {
        const params = { isFlagged: step.type === 'checkFlags' };
        return navigation.navigate('ChildDetail', { childId, screen: 'Review', params });
      }
      case 'addMaterial':
      case 'awaitRound':
        return navigation.navigate('UploadMaterial', { childId });
      case 'pairDevice':
        return navigation.navigate('PairDevice', { childId });
      case 'viewProgress':
        return navigation.navigate('ChildDetail', { childId, screen: 'Progress' });
    }
  }

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('family.home.settings')}
      onPress={() => navigation.navigate('Settings')}
      testID="home-settings"
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.appName')} leadingAction="none" trailing={settingsButton} />
      }
      testID="home-screen"
    >
      <LiveContent liveData={overviews} skeletonHeights={[160, 76, 76]}>
        {(children) => {
          const step = getNextStep(children);
          return (
            <>
              <NextStepHero step={step} onPress={() => openStep(step)} />
              {children.length === 0 ? (
                <HowItWorks />
              ) : (
                <>
                  <SectionHeading title={t('family.home.children')} />
                  {children.map((overview) => (
                    <ChildCard
                      key={overview.child.id}
                      overview={overview}
                      onPress={() =>
                        navigation.navigate('ChildDetail', { childId: overview.child.id })
                      }
                    />
                  ))}
                  <Button
                    label={t('family.home.addChild')}
                    variant="dashed"
                    icon="add"
                    onPress={openAddChild}
                    testID="home-add-child"
                  />
                </>
              )}
              <HomeDoodles />
            </>
          );
        }}
      </LiveContent>
    </Screen>
  );
}
