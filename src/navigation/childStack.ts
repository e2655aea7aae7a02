import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ChildRouteParams = {
  Pair: undefined;
  PlayerPicker: undefined;
  AddPlayer: undefined;
  ChildHome: undefined;
  Round: undefined;
  RoundSummary: undefined;
};

export type ChildScreenProps<Name extends keyof ChildRouteParams> = NativeStackScreenProps<
  ChildRouteParams,
  Name
>;

export const ChildStack = createNativeStackNavigator<ChildRouteParams>();
