import { API_PORT } from './environment'

/** The browser logs each error status that an import provokes. */
export const FAILED_REQUEST_PATTERN = /Failed to load resource/

export const PASTED_RECIPE = `Nana's tomato soup
Serves 4

1 onion, chopped
2 x 400g tins tomatoes
500 ml vegetable stock
pinch of sugar

Soften the onion in a little butter.
Add everything else and simmer for 20 minutes.
Blend until smooth.`

export const getSamplePageUrl = (name) =>
  `http://127.0.0.1:${API_PORT}/dev/pages/${name}`

export const toUploadedFile = (bytes) => ({
  name: 'My Recipes.paprikarecipes',
  mimeType: 'application/zip',
  buffer: Buffer.from(bytes),
})
