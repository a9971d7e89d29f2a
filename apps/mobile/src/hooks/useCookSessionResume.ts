export const useCookSessionResume = (): void => {}
