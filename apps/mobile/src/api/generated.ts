import { baseApi as api } from './baseApi'
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    importRecipe: build.mutation<ImportRecipeApiResponse, ImportRecipeApiArg>({
      query: (queryArg) => ({
        url: `/import`,
        method: 'POST',
        body: queryArg.importRequest,
      }),
    }),
    generateRecipe: build.mutation<
      GenerateRecipeApiResponse,
      GenerateRecipeApiArg
    >({
      query: (queryArg) => ({
        url: `/ai/recipe`,
        method: 'POST',
        body: queryArg.generationRequest,
      }),
    }),
  }),
  overrideExisting: false,
})
export { injectedRtkApi as serverApi }
export type GetHealthApiResponse = /** status 200 Successful Response */ Health
export type GetHealthApiArg = void
export type ImportRecipeApiResponse =
  /** status 200 Successful Response */ ImportedRecipe
export type ImportRecipeApiArg = {
  importRequest: ImportRequest
}
export type GenerateRecipeApiResponse =
  /** status 200 Successful Response */ GeneratedRecipe
export type GenerateRecipeApiArg = {
  generationRequest: GenerationRequest
}
export type Health = {
  status: 'ok'
}
export type ImportedIngredient = {
  /** The ingredient as the page words it. */
  line: string
  /** The heading above the ingredient. */
  group: string | null
}
export type ImportedRecipe = {
  title: string
  /** Null when the yield is missing or unusable. */
  servings: number | null
  totalMinutes: number | null
  /** A BCP 47 tag. */
  language: string | null
  imageUrl: string | null
  dietaryTags: (
    'vegetarian' | 'vegan' | 'gluten-free' | 'dairy-free' | 'nut-free' | 'halal'
  )[]
  ingredients: ImportedIngredient[]
  /** May be empty. A step has no length limit. */
  steps: string[]
}
export type ImportErrorCode =
  | 'invalid_url'
  | 'no_recipe'
  | 'blocked_by_site'
  | 'page_not_found'
  | 'page_too_large'
  | 'too_many_redirects'
  | 'site_unreachable'
  | 'timeout'
  | 'invalid_request'
  | 'request_too_large'
  | 'rate_limited'
  | 'server_busy'
  | 'internal_error'
export type ImportErrorResponse = {
  error: ImportErrorCode
}
export type ImportRequest = {
  /** An http or https address of at most 4,096 characters. */
  url: string
}
export type GeneratedRecipe = {
  title: string
  servings: number
  totalMinutes: number | null
  /** One ingredient a line: quantity, unit, name, then any preparation. */
  ingredients: string[]
  steps: string[]
  /** The cost of all servings, in major units of the requested currency. */
  costEstimate: number
}
export type GenerationErrorCode =
  | 'purchase_required'
  | 'purchase_invalid'
  | 'purchase_inactive'
  | 'daily_limit_reached'
  | 'invalid_output'
  | 'unavailable'
  | 'timeout'
  | 'invalid_request'
  | 'request_too_large'
  | 'rate_limited'
  | 'server_busy'
  | 'internal_error'
export type GenerationErrorResponse = {
  error: GenerationErrorCode
}
export type GenerationRequest = {
  craving: string
  /** What the cook has on hand. */
  ingredients: string[]
  /** Any of vegetarian, vegan, gluten-free, dairy-free, nut-free and halal, and free text. */
  dietaryTags: string[]
  skill: 'beginner' | 'intermediate' | 'advanced'
  /** The ISO 4217 code for costEstimate. */
  currency?: string
}
