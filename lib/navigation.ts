import { CommonActions, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GenerationRequest } from '@/domain/recipe/generationRequest';

export type TabParamList = { Home: undefined; Progress: undefined; History: undefined; Settings: undefined };

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TypeDish: undefined;
  ImportReview: undefined;
  Generating: { request: GenerationRequest };
  RecipeDetail: { recipeId: string };
  /** With `recipeId`, a completed connection continues to that recipe's cart. */
  GroceryConnection: { recipeId: string } | undefined;
  SendToCart: { recipeId: string };
  /** With `request`, a purchase continues to its generation. */
  Paywall: { request: GenerationRequest } | undefined;
  Privacy: undefined;
  About: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackParamList>;
export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

type StackRoute = { name: keyof StackParamList; key?: string; params?: object };

/** Replaces the stack in one transition. Routes that `selectRoutes` retains keep their state. */
export function replaceRoutes(
  navigation: StackNavigation,
  selectRoutes: (routes: StackRoute[]) => StackRoute[],
) {
  navigation.dispatch((state) => {
    const routes = selectRoutes(state.routes);
    return CommonActions.reset({ routes, index: routes.length - 1 });
  });
}

export const openAboveTabs = <Name extends keyof StackParamList>(
  navigation: StackNavigation,
  name: Name,
  params?: StackParamList[Name],
) => replaceRoutes(navigation, (routes) => [...routes.slice(0, 1), { name, params }]);
