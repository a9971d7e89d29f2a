export const GENERATED_RECIPE = {
  title: 'Smoky chickpea stew',
  servings: 4,
  totalMinutes: 35,
  ingredients: ['2 cans chickpeas, drained', '200 g spinach', '1 tsp paprika'],
  steps: ['Simmer the chickpeas with the paprika.', 'Stir in the spinach.'],
  costEstimate: 7.4,
}

/** Makes the server answer every request with `body`. */
export const respondWith = (services, body, status = 200) =>
  services.network.fetch.mockImplementation(
    async () => new Response(JSON.stringify(body), { status })
  )

/** Makes the server hold every request until it is aborted. */
export const holdRequests = (services) =>
  services.network.fetch.mockImplementation(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted')))
      )
  )

export const getSentRequests = (services) =>
  services.network.fetch.mock.calls.map(([request]) => request)
