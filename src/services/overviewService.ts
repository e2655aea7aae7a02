import type { Child } from '@pagesprout/domain/child';
import type { Device } from '@pagesprout/domain/device';
import type { ChildOverview } from '@pagesprout/domain/nextStep';
import type { Subject } from '@pagesprout/domain/subject';
import { limit, query, where } from 'firebase/firestore';

import { type LiveSource, watchQuery } from '../lib/liveSources';
import { getChildCollection } from '../lib/references';
import { watchChildren } from './childService';
import type { ChildScope, ParentScope } from './scopes';
import { watchSubjects } from './subjectService';

interface ChildSubscription {
  subjects?: Subject[];
  hasPairedDevice?: boolean;
  unsubscribers: (() => void)[];
}

function watchAnyPairedDevice(scope: ChildScope): LiveSource<Device[]> {
  const devices = getChildCollection(scope, 'devices');
  return watchQuery(query(devices, where('revoked', '==', false), limit(1)));
}

/** Returns each child with its subjects and pairing state, once all of them have loaded. */
export function watchChildOverviews(scope: ParentScope): LiveSource<ChildOverview[]> {
  return (onData, onError) => {
    const subscriptions = new Map<string, ChildSubscription>();
    let children: Child[] = [];

    function publishIfLoaded(): void {
      const overviews = children.flatMap((child) => {
        const { subjects, hasPairedDevice } = subscriptions.get(child.id) ?? {};
        return subjects && hasPairedDevice !== undefined
          ? { child, subjects, hasPairedDevice }
          : [];
      });
      if (overviews.length === children.length) onData(overviews);
    }

    function subscribeToChild(childId: string): void {
      const childScope = { ...scope, childId };
      const subscription: ChildSubscription = { unsubscribers: [] };
      subscriptions.set(childId, subscription);
      subscription.unsubscribers.push(
        watchSubjects(childScope)((subjects) => {
          subscription.subjects = subjects;
          publishIfLoaded();
        }, onError),
        watchAnyPairedDevice(childScope)((devices) => {
          subscription.hasPairedDevice = devices.length > 0;
          publishIfLoaded();
        }, onError),
      );
    }

    function unsubscribeFromChild(childId: string): void {
      for (const unsubscribe of subscriptions.get(childId)?.unsubscribers ?? []) unsubscribe();
      subscriptions.delete(childId);
    }

    const unsubscribeFromChildren = watchChildren(scope)((latestChildren) => {
      children = latestChildren;
      const childIds = children.map((child) => child.id);
      [...subscriptions.keys()]
        .filter((id) => !childIds.includes(id))
        .forEach(unsubscribeFromChild);
      childIds.filter((id) => !subscriptions.has(id)).forEach(subscribeToChild);
      publishIfLoaded();
    }, onError);

    return () => {
      unsubscribeFromChildren();
      [...subscriptions.keys()].forEach(unsubscribeFromChild);
    };
  };
}
