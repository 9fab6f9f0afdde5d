import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '@/lib/navigation';

/** Returns the root stack's navigation object, also from inside a tab. */
export function useStackNavigation(): StackNavigation {
  const navigation = useNavigation<StackNavigation>();
  return navigation.getParent<StackNavigation | undefined>() ?? navigation;
}
