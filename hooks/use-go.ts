import { StackActions, useNavigation, type RouteProp } from '@react-navigation/native';

type ById = { id: string };

/** Every screen and its parameters. Each tab has a stack that can show any of them. */
export type Routes = {
  Birds: undefined;
  Bird: ById;
  Pairs: undefined;
  Pair: ById;
  NestBoxes: undefined;
  FindMate: { birdId?: string };
  PlanSeason: undefined;
  Broods: undefined;
  Brood: ById;
  RingStock: undefined;
  Calendar: undefined;
  More: undefined;
  TopBirds: undefined;
  Genetics: { sireId?: string; damId?: string };
  Finances: undefined;
  Shows: undefined;
  Show: ById;
  Health: undefined;
  Figures: undefined;
  Print: undefined;
  Guide: undefined;
  GuidePage: ById;
  Settings: undefined;
  Varieties: undefined;
  Ancestors: undefined;
  Contacts: undefined;
  Settle: undefined;
  ImportSheet: undefined;
  Extra: undefined;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** Opens a screen on top of the current tab: `go('Bird', { id })`. It works from sheets too. */
export function useGo() {
  const navigation = useNavigation();
  return <Name extends keyof Routes>(
    name: Name,
    ...[params]: Routes[Name] extends undefined ? [] : [Routes[Name]]
  ) => {
    // The second half of a double press finds this screen already covered.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
  };
}
