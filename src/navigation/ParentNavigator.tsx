import type { ReactElement } from 'react';

import { ChildFormScreen } from '../screens/parent/ChildFormScreen';
import { HomeScreen } from '../screens/parent/HomeScreen';
import { ChildDetailNavigator } from './ChildDetailNavigator';
import { MODAL_OPTIONS, ParentStack } from './parentStack';
import { accountRoutes } from './routes/accountRoutes';
import { materialRoutes } from './routes/materialRoutes';
import { pairingRoutes } from './routes/pairingRoutes';
import { reviewRoutes } from './routes/reviewRoutes';

export function ParentNavigator(): ReactElement {
  return (
    <ParentStack.Navigator screenOptions={{ headerShown: false }}>
      <ParentStack.Screen name="Home" component={HomeScreen} />
      <ParentStack.Screen name="ChildForm" component={ChildFormScreen} options={MODAL_OPTIONS} />
      <ParentStack.Screen name="ChildDetail" component={ChildDetailNavigator} />
      {accountRoutes}
      {materialRoutes}
      {pairingRoutes}
      {reviewRoutes}
    </ParentStack.Navigator>
  );
}
