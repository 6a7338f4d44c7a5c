import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useIsMotionReduced } from '../hooks/useReduceMotion';
import { useStatusBarStyle } from '../hooks/useTheme';
import { CookModeScreen } from '../screens/CookMode/CookModeScreen';
import { DietScreen } from '../screens/Diet/DietScreen';
import { DislikedIngredientsScreen } from '../screens/DislikedIngredients/DislikedIngredientsScreen';
import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { FillPlanScreen } from '../screens/FillPlan/FillPlanScreen';
import { MealDetailScreen } from '../screens/MealDetail/MealDetailScreen';
import { MealPickerScreen } from '../screens/MealPicker/MealPickerScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { WeightHistoryScreen } from '../screens/WeightHistory/WeightHistoryScreen';
import { useAppSelector } from '../store/hooks';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator({
  shouldOpenLaunchLink,
}: {
  shouldOpenLaunchLink: boolean;
}): ReactElement {
  const isOnboarded = useAppSelector(state => state.settings.onboarded);
  const isMotionReduced = useIsMotionReduced();
  const statusBarStyle = useStatusBarStyle();
  useDeepLinks(shouldOpenLaunchLink);

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        statusBarStyle,
        animation: isMotionReduced ? 'none' : 'default',
        // iOS 26 otherwise starts the back swipe anywhere, including on the portion slider.
        fullScreenGestureEnabled: false,
      }}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="MealDetail" component={MealDetailScreen} />
          <Stack.Screen name="MealPicker" component={MealPickerScreen} />
          <Stack.Screen name="FillPlan" component={FillPlanScreen} />
          <Stack.Screen name="WeightHistory" component={WeightHistoryScreen} />
          <Stack.Screen name="Diet" component={DietScreen} />
          <Stack.Screen name="DislikedIngredients" component={DislikedIngredientsScreen} />
          <Stack.Screen name="Document" component={DocumentScreen} />
          {/* These are pushed, not presented: an iOS modal screen would cover the toasts. */}
          <Stack.Group
            screenOptions={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}
          >
            <Stack.Screen name="CookMode" component={CookModeScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
