import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { IngredientAmount } from '../domain/catalogue';
import type { DateKey } from '../domain/dates';
import type { EntryReference } from '../domain/planEntry';

export type TabParams = {
  Explore: undefined;
  Favourites: undefined;
  Plan: undefined;
  Grocery: undefined;
  Me: undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  MealDetail: {
    recipeId: string;
    /** The plan entry that the screen shows and edits. */
    entry?: EntryReference;
    /** The day for which the meal picker was opened. */
    planDate?: DateKey;
  };
  CookMode: { recipeId: string; amounts: IngredientAmount[]; entry?: EntryReference };
  MealPicker: { date: DateKey };
  FillPlan: { scope: 'week' | 'day'; dates: DateKey[] };
  WeightHistory: undefined;
  Diet: undefined;
  DislikedIngredients: undefined;
  Paywall: undefined;
  Document: { documentId: 'terms' | 'privacy' | 'credits' };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;
export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
