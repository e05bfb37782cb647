import { type NavigationProp, useNavigation } from "@react-navigation/native";

import type { StackParamList } from "@/app/navigation/routes";

export function useAppNavigation(): NavigationProp<StackParamList> {
  return useNavigation<NavigationProp<StackParamList>>();
}
