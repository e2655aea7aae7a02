import type { ReactElement } from 'react';

import { PlayerContext, useChildMode } from '../context/ChildModeContext';
import { ChildHomeScreen } from '../screens/child/ChildHomeScreen';
import { PairScreen } from '../screens/child/PairScreen';
import { PlayerPickerScreen } from '../screens/child/PlayerPickerScreen';
import { RoundScreen } from '../screens/child/RoundScreen';
import { RoundSummaryScreen } from '../screens/child/RoundSummaryScreen';
import { findPlayer } from '../stores/childMode/state';
import { ChildStack } from './childStack';

/** Holds no parent's route, so neither going back nor a link can leave child mode. */
export function ChildNavigator(): ReactElement {
  const hasPlayers = useChildMode(({ players }) => players.length > 0);
  const player = useChildMode((state) => findPlayer(state, state.activeDeviceId) ?? null);

  return (
    <PlayerContext value={player}>
      <ChildStack.Navigator screenOptions={{ headerShown: false }}>
        {!hasPlayers && <ChildStack.Screen name="Pair" component={PairScreen} />}
        {hasPlayers && !player && (
          <ChildStack.Group>
            <ChildStack.Screen name="PlayerPicker" component={PlayerPickerScreen} />
            <ChildStack.Screen name="AddPlayer" component={PairScreen} />
          </ChildStack.Group>
        )}
        {player && (
          <ChildStack.Group navigationKey={player.pairing.deviceId}>
            <ChildStack.Screen name="ChildHome" component={ChildHomeScreen} />
            <ChildStack.Screen
              name="Round"
              component={RoundScreen}
              options={{ gestureEnabled: false }}
            />
            <ChildStack.Screen
              name="RoundSummary"
              component={RoundSummaryScreen}
              options={{ animation: 'fade' }}
            />
          </ChildStack.Group>
        )}
      </ChildStack.Navigator>
    </PlayerContext>
  );
}
