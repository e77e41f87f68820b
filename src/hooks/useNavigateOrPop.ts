import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

type RouteParams = ReactNavigation.RootParamList;

type NavigateOrPop = <Name extends keyof RouteParams>(
  name: Name,
  params: RouteParams[Name] & object,
) => void;

/**
 * For screens that link to each other. Returns a function that goes back to the route with this
 * name and these params if the stack holds one, and otherwise pushes it.
 */
export function useNavigateOrPop(): NavigateOrPop {
  const navigation = useNavigation();
  return (name, params) => {
    const routesFromTop = [...(navigation.getState()?.routes ?? [])].reverse();
    const popCount = routesFromTop.findIndex(
      (route) => route.name === name && includesParams(route.params, params),
    );
    navigation.dispatch(
      popCount > 0 ? StackActions.pop(popCount) : CommonActions.navigate(name, params),
    );
  };
}

function includesParams(routeParams: object | undefined, params: object): boolean {
  const valuesByName = new Map(Object.entries(routeParams ?? {}));
  return Object.entries(params).every(([name, value]) => valuesByName.get(name) === value);
}
