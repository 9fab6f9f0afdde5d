import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '@/lib/navigation';

export const useStackNavigation = () => useNavigation<StackNavigation>();
