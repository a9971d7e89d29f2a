import { z } from 'zod'

const httpsUrlSchema = z.url({ protocol: /^https$/ })

const appConfigSchema = z.object({
  apiUrl: httpsUrlSchema,
  /** Shown on the AI consent sheet. */
  aiProviderName: z.string().min(1),
  privacyUrl: httpsUrlSchema,
  termsUrl: httpsUrlSchema,
})

export type AppConfig = z.infer<typeof appConfigSchema>

/** Reads the settings that the bundler inlined; throws if one is invalid. */
export const readAppConfig = (): AppConfig =>
  appConfigSchema.parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    aiProviderName: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  })
