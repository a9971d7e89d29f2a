import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'
import { RECIPE_SOURCES, SKILL_LEVELS } from '../../domain/recipes/recipe'

export const recipes = sqliteTable('recipes', {
  id: text().primaryKey(),
  title: text().notNull(),
  servings: integer().notNull(),
  source: text({ enum: RECIPE_SOURCES }).notNull(),
  sourceUrl: text(),
  imageUrl: text(),
  language: text(),
  totalMinutes: integer(),
  costEstimate: integer(),
  dietaryTags: text({ mode: 'json' }).$type<string[]>().notNull(),
  skill: text({ enum: SKILL_LEVELS }),
  notes: text().notNull(),
  isFavorite: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
})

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
  },
  (table) => [index('ingredients_recipe').on(table.recipeId, table.position)]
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
