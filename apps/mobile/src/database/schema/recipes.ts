import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'
import { RECIPE_SOURCES, SKILL_LEVELS } from '../../domain/recipes/recipe'

export const recipes = sqliteTable(
  'recipes',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    /** Derived: `deriveRecipeColumns`. The folded title. */
    titleKey: text().notNull(),
    /** Derived: `deriveRecipeColumns`. The folded title and ingredient names. */
    searchText: text().notNull(),
    /** Derived: `deriveRecipeColumns`. The `getTagToken` of each tag. */
    tagTokens: text().notNull(),
    servings: integer().notNull(),
    source: text({ enum: RECIPE_SOURCES }).notNull(),
    sourceUrl: text(),
    /** Derived: `deriveRecipeColumns`. */
    sourceUrlKey: text(),
    imageUrl: text(),
    language: text(),
    totalMinutes: integer(),
    costEstimate: integer(),
    /** Derived: `refreshCostSortKeys`. The cost of a serving, for sorting only. */
    costSortKey: real().notNull().default(0),
    /** Derived: `refreshCookCounts`. The number of linked meals. */
    cookCount: integer().notNull().default(0),
    dietaryTags: text({ mode: 'json' }).$type<string[]>().notNull(),
    skill: text({ enum: SKILL_LEVELS }),
    isFavorite: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    notes: text().notNull(),
  },
  (table) => {
    // Each sort index ends with these, so that a filter reads no table rows.
    const filterColumns = [
      table.isFavorite,
      table.tagTokens,
      table.titleKey,
      table.searchText,
    ]
    return [
      index('recipes_recent').on(table.createdAt, table.id, ...filterColumns),
      index('recipes_most_cooked').on(
        table.cookCount,
        table.createdAt,
        table.id,
        ...filterColumns
      ),
      index('recipes_cheapest').on(
        table.costSortKey,
        table.id,
        ...filterColumns
      ),
      index('recipes_title').on(table.titleKey),
      index('recipes_source_url').on(table.sourceUrlKey),
      index('recipes_tags').on(table.dietaryTags),
    ]
  }
)

export const ingredients = sqliteTable(
  'ingredients',
  {
    id: text().primaryKey(),
    recipeId: text()
      .notNull()
      .references(() => recipes.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    originalLine: text().notNull(),
    group: text(),
    quantity: real(),
    quantityMax: real(),
    unit: text().notNull(),
    name: text().notNull(),
    packageSize: text(),
    preparation: text(),
    cost: integer(),
    /** Derived: `deriveIngredientColumns`. Null when it needs no price. */
    priceKey: text(),
    /** Derived: `deriveIngredientColumns`. */
    baseQuantity: real().notNull(),
  },
  (table) => [
    // Covers the cost of a recipe.
    index('ingredients_recipe').on(
      table.recipeId,
      table.position,
      table.priceKey,
      table.baseQuantity,
      table.cost
    ),
    index('ingredients_price').on(table.priceKey, table.recipeId),
  ]
)

export const steps = sqliteTable(
  'steps',
  {
    id: text().primaryKey(),
    recipeId: text()
      .notNull()
      .references(() => recipes.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    text: text().notNull(),
  },
  (table) => [index('steps_recipe').on(table.recipeId, table.position)]
)
