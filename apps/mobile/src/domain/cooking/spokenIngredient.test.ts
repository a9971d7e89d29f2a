import { parseIngredientLine } from '../ingredients/parseIngredient'
import { formatSpokenIngredient } from './spokenIngredient'

test.each([
  ['1 tbsp honey', 'en', '1 tablespoon honey'],
  ['200 g rice', null, '200 grams rice'],
  ['2 cans chickpeas', null, '2 cans chickpeas'],
  ['200 g Reis', 'de', '200 g Reis'],
])('speaks "%s" in language %s as "%s"', (line, language, expected) => {
  expect(formatSpokenIngredient(parseIngredientLine(line), language)).toBe(
    expected
  )
})
