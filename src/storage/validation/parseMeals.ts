import { QUICK_KCAL_RULE, QUICK_PROTEIN_RULE } from '../../domain/numberInput';
import { SLOTS } from '../../domain/planEntry';
import type { PlanEntry, QuickMeal, RecipeMeal } from '../../domain/planEntry';
import { MAX_RECENT_QUICK_MEALS } from '../../domain/userData';
import type { Favourite } from '../../domain/userData';
import {
  isBoolean,
  isDateKey,
  isId,
  isInRange,
  isInstant,
  isList,
  isOneOf,
  isRecord,
  parseList,
  parseName,
} from './primitives';
import type { ReportInvalid } from './primitives';

const MAX_SCALE = 100;

function parseQuickMeal(value: unknown): QuickMeal | undefined {
  if (!isRecord(value) || value.kind !== 'quick') return undefined;
  const { kcal, protein } = value;
  const name = parseName(value.name);
  if (name === undefined) return undefined;
  if (!isInRange(kcal, QUICK_KCAL_RULE) || !isInRange(protein, QUICK_PROTEIN_RULE))
    return undefined;
  return { kind: 'quick', name, kcal, protein };
}

function parseRecipeMeal({
  recipeId,
  scale,
  boosterIds,
}: Record<string, unknown>): RecipeMeal | undefined {
  if (!isId(recipeId) || !isList(boosterIds) || !boosterIds.every(isId)) return undefined;
  if (typeof scale !== 'number' || scale <= 0 || scale > MAX_SCALE) return undefined;
  return { kind: 'recipe', recipeId, scale, boosterIds };
}

export function parsePlanEntry(value: unknown): PlanEntry | undefined {
  if (!isRecord(value)) return undefined;
  const { id, date, slot, cooked, cookLogDate } = value;
  if (!isId(id) || !isDateKey(date) || !isOneOf(slot, SLOTS) || !isBoolean(cooked))
    return undefined;
  const meal = value.kind === 'recipe' ? parseRecipeMeal(value) : parseQuickMeal(value);
  if (!meal) return undefined;

  const entry: PlanEntry = Object.assign(meal, { id, date, slot, cooked });
  if (cookLogDate === undefined) return entry;
  // The two dates are nearly always equal, and `date` is already validated.
  if (cookLogDate !== date && !isDateKey(cookLogDate)) return undefined;
  entry.cookLogDate = cookLogDate;
  return entry;
}

export function parseRecentQuickMeals(value: unknown, reportInvalid: ReportInvalid): QuickMeal[] {
  return parseList(
    value,
    { parseItem: parseQuickMeal, maxLength: MAX_RECENT_QUICK_MEALS },
    reportInvalid,
  );
}

function parseFavourite(value: unknown): Favourite | undefined {
  if (!isRecord(value)) return undefined;
  const { recipeId, createdAt } = value;
  return isId(recipeId) && isInstant(createdAt) ? { recipeId, createdAt } : undefined;
}

export function parseFavourites(value: unknown, reportInvalid: ReportInvalid): Favourite[] {
  return parseList(
    value,
    { parseItem: parseFavourite, getKey: favourite => favourite.recipeId },
    reportInvalid,
  );
}
