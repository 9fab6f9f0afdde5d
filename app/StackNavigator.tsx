import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '@/hooks/usePalette';
import type { StackParamList } from '@/lib/navigation';
import { activateDoubleTapGuard } from '@/stores/doubleTapGuardStore';
import { GroceryConnectionScreen } from './cart/GroceryConnectionScreen';
import { SendToCartScreen } from './cart/SendToCartScreen';
import { ImportReviewScreen } from './import/ImportReviewScreen';
import { TypeDishScreen } from './import/TypeDishScreen';
import { PaywallScreen } from './membership/PaywallScreen';
import { GeneratingScreen } from './recipe/GeneratingScreen';
import { RecipeDetailScreen } from './recipe/RecipeDetailScreen';
import { AboutScreen } from './settings/AboutScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { TabNavigator } from './tabs/TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator() {
  const { background } = usePalette();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ focus: activateDoubleTapGuard }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TypeDish" component={TypeDishScreen} />
        <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
        <Stack.Screen name="Generating" component={GeneratingScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
        <Stack.Screen name="GroceryConnection" component={GroceryConnectionScreen} />
        <Stack.Screen name="SendToCart" component={SendToCartScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
