import { StackActions, useNavigation } from '@react-navigation/native';
import type { StackParamList } from '../navigation/types';

type PushScreen = <Name extends keyof StackParamList>(
  name: Name,
  params: StackParamList[Name],
) => void;

/** For screens that can open another of their kind. The second tap of a double tap is ignored. */
export function usePushScreen(): PushScreen {
  const navigation = useNavigation();
  return (name, params) => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
}
