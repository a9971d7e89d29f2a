import fc from 'fast-check'
import { parseIngredientLine, parseIngredientLines } from './parseIngredient'

describe('parseIngredientLine', () => {
  test.each([
    ['1/3 cup maple syrup', 1 / 3],
    ['2/3 cup milk', 2 / 3],
    ['1/6 cup milk', 1 / 6],
    ['⅓ cup milk', 1 / 3],
    ['1⁄3 cup milk', 1 / 3],
    ['1 1/2 cups milk', 1.5],
    ['1-1/2 cups milk', 1.5],
    ['1½ cups milk', 1.5],
    ['1 and 1/2 cups milk', 1.5],
    ['one and a half cups milk', 1.5],
    ['1 and a half cups milk', 1.5],
    ['a cup and a half of milk', 1.5],
    ['1 taza y media de leche', 1.5],
    ['a quarter cup of milk', 0.25],
    ['two thirds cup milk', 2 / 3],
    ['two half chickens', 2],
    ['2. 300 ml milk', 300],
    ['o\t300 ml milk', 300],
    ['half a cup of milk', 0.5],
    ['a cup of milk', 1],
    ['.5 l milk', 0.5],
    ['1,25 l milk', 1.25],
    ['0,125 l milk', 0.125],
    ['1,200 g flour', 1200],
    ['1.500 g flour', 1500],
    ['1,500 kg flour', 1.5],
    ['1.125 cups flour', 1.125],
    ['１２０ g flour', 120],
    ['١٢٠ g flour', 120],
    ['about 2 cups milk', 2],
    ['scant 1/2 cup milk', 0.5],
    ['half a dozen eggs', 6],
    ['1 lb 8 oz potatoes', 1.5],
    ['1 cup plus 2 tbsp flour', 1.125],
    ['1/2 + 1/4 cup flour', 0.75],
  ])('reads the quantity of %j', (line, expected) => {
    expect(parseIngredientLine(line).quantity).toBeCloseTo(expected)
  })

  test.each([
    'salt',
    'pinch of salt',
    'a few sprigs thyme',
    '0 tsp salt',
    '2% milk',
    '00 flour',
    'half and half',
    'five spice powder',
    'quarter pounders',
    'flour type 405',
    'oil for a 2 litre pan',
  ])('finds no quantity in %j', (line) => {
    expect(parseIngredientLine(line).quantity).toBeNull()
  })

  test.each([
    '2-3 tbsp oil',
    '2 – 3 tbsp oil',
    '2 to 3 tbsp oil',
    '2 or 3 onions',
    '2 à 3 oignons',
    '2kg-3kg pork',
  ])('keeps both bounds of %j', (line) => {
    expect(parseIngredientLine(line)).toMatchObject({
      quantity: 2,
      quantityMax: 3,
    })
  })

  test.each([
    '2 - 3 x 400g tins chickpeas',
    '2-3x400g tins chickpeas',
    '2 to 3 (400 g) cans chickpeas',
  ])('reads the range and the multiplier of %j', (line) => {
    expect(parseIngredientLine(line)).toEqual({
      originalLine: line,
      quantity: 2,
      quantityMax: 3,
      unit: 'can',
      packageSize: '400 g',
      name: 'chickpeas',
      preparation: null,
    })
  })

  test.each([
    ['2 (14 oz) cans diced tomatoes', 2],
    ['2 14-ounce cans diced tomatoes', 2],
    ['Two 14 oz. cans of diced tomatoes', 2],
    ['2-14 oz cans diced tomatoes', 2],
    ['2, 14 oz cans diced tomatoes', 2],
    ['2 cans (14 oz) diced tomatoes', 2],
    ['2 cans diced tomatoes (14 oz each)', 2],
    ['2 cans diced tomatoes à 14 oz', 2],
    ['14oz/400g tin diced tomatoes', 1],
  ])('separates the count from the package size in %j', (line, quantity) => {
    expect(parseIngredientLine(line)).toMatchObject({
      quantity,
      unit: 'can',
      packageSize: '14 oz',
      name: 'diced tomatoes',
    })
  })

  test.each([
    ['100g/4oz butter', '(4oz)'],
    ['100 g / 4 oz butter', '(4 oz)'],
    ['100 grams (about 1/2 cup) butter', '(about 1/2 cup)'],
  ])('keeps the second unit of %j as a note', (line, preparation) => {
    expect(parseIngredientLine(line)).toMatchObject({
      quantity: 100,
      unit: 'g',
      name: 'butter',
      preparation,
    })
  })

  test.each([
    ['1 T sugar', 1, 'tbsp', 'sugar'],
    ['1 t sugar', 1, 'tsp', 'sugar'],
    ['3 cloves of garlic', 3, 'clove', 'garlic'],
    ['3 garlic cloves', 3, 'clove', 'garlic'],
    ['4 whole cloves', 4, '', 'whole cloves'],
    ['2 T-bone steaks', 2, '', 'T-bone steaks'],
    ['2 rib eye steaks', 2, '', 'rib eye steaks'],
    ['1 2-inch piece ginger', 1, 'piece', 'ginger'],
    ['2 inch ginger', 1, 'piece', 'ginger'],
    ['2 nos tomato', 2, '', 'tomato'],
    ['eine Prise Salz', 1, 'Prise', 'Salz'],
    ['medio kilo de carne', 0.5, 'kg', 'carne'],
    ['1 kl. Dose Mais', 1, 'Dose', 'Mais'],
    ['2 Ei(er)', 2, '', 'Ei(er)'],
    ['▢ 2 leeks', 2, '', 'leeks'],
    ['2 Esslöffel Öl', 2, 'EL', 'Öl'],
    ['1 Prise(n) Salz', 1, 'Prise', 'Salz'],
    ["2 cuill. à soupe d'huile", 2, 'c. à soupe', 'huile'],
    ['2 dientes de ajo', 2, 'diente', 'ajo'],
    ['1 colher (sopa) de mel', 1, 'colher de sopa', 'mel'],
    ['2,5 dl grädde', 2.5, 'dl', 'grädde'],
    ['2 ст. л. сахара', 2, 'ст. л.', 'сахара'],
    ['200克 豆腐', 200, 'g', '豆腐'],
  ])('reads the unit and name of %j', (line, quantity, unit, name) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, unit, name })
  })

  test.each([
    ['みりん 大さじ1/2', 0.5, '大さじ', 'みりん'],
    ['酒　小さじ１と１／２', 1.5, '小さじ', '酒'],
    ['にんじん ３本', 3, '本', 'にんじん'],
    ['大さじ2 醤油', 2, '大さじ', '醤油'],
    ['卵2個', 2, '個', '卵'],
    ['mąka 3 łyżki', 3, 'łyżka', 'mąka'],
    ['Flour: 250g', 250, 'g', 'Flour'],
    ['Milk (1 litre)', 1, 'l', 'Milk'],
    ['Onion - 2 medium, sliced', 2, '', 'Onion'],
    ['Onion - 2 nos', 2, '', 'Onion'],
    ['Paneer 200 gms cubed', 200, 'g', 'Paneer'],
    ['Hing - a pinch', 1, 'pinch', 'Hing'],
    ['醤油…大さじ1', 1, '大さじ', '醤油'],
    ['eggs x2', 2, '', 'eggs'],
  ])('reads the trailing amount of %j', (line, quantity, unit, name) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, unit, name })
  })

  test.each([
    ['2 large onions, finely sliced', 'onions', 'large, finely sliced'],
    ['1 cup roughly chopped fresh mint', 'fresh mint', 'roughly chopped'],
    ['1 heaped tbsp flour', 'flour', 'heaped'],
    ['olive oil for frying', 'olive oil', 'for frying'],
    ['1 tsp salt ((or to taste))', 'salt', '(or to taste)'],
    ['1/3 cup plus 1 tbsp sugar', 'sugar', 'plus 1 tbsp'],
    ['1 cup minus 1 tbsp sugar', 'sugar', 'minus 1 tbsp'],
    ['Salt as per taste', 'Salt', 'as per taste'],
    ['1 large or 2 small onions', 'onions', 'large, or 2 small'],
    ['Juice of 2 limes', 'limes', 'juice'],
    ['Optional: 50g raisins', 'raisins', 'optional'],
    ['4 boneless, skinless thighs, cubed', 'boneless skinless thighs', 'cubed'],
  ])('separates the name from the notes of %j', (line, name, preparation) => {
    expect(parseIngredientLine(line)).toMatchObject({ name, preparation })
  })

  test.each([
    'cooked rice',
    'ground cumin',
    'dried oregano',
    'chickpeas (canned)',
    'minced beef',
    'toasted sesame oil',
  ])('keeps the words that decide what is bought in %j', (name) => {
    expect(parseIngredientLine(`100 g ${name}`).name).toBe(name)
  })

  test('keeps the whole text of a very long line', () => {
    const line = `2 cups ${'very '.repeat(500)}long name`
    expect(parseIngredientLine(line).name).toBe(line)
  })

  test('keeps the line, a name and a valid range for any text', () => {
    const token = fc.oneof(
      fc.constantFrom(
        ...'1 0 ½ 1/0 99999999 - / x ( ) , . g cup can of to a + 大さじ large'.split(
          ' '
        ),
        ' '
      ),
      fc.string({ unit: 'binary', maxLength: 3 })
    )
    fc.assert(
      fc.property(fc.array(token, { maxLength: 14, size: 'max' }), (tokens) => {
        const line = tokens.join('')
        const { originalLine, name, quantity, quantityMax } =
          parseIngredientLine(line)
        expect(originalLine).toBe(line)
        expect(name === '').toBe(line.trim() === '')
        expect(quantity ?? 1).toBeGreaterThan(0)
        expect(quantityMax ?? Infinity).toBeGreaterThan(quantity ?? 0)
      }),
      { seed: 3, numRuns: 2000 }
    )
  })
})

describe('parseIngredientLines', () => {
  test.each([
    ['Sauce:', 'Sauce'],
    ['# Sauce', 'Sauce'],
    ['**Sauce**', 'Sauce'],
    ['SAUCE', 'SAUCE'],
    ['For the sauce', 'For the sauce'],
    ['Für den Teig', 'Für den Teig'],
    ['【たれ】', 'たれ'],
  ])('turns the heading %j into a group', (heading, group) => {
    expect(
      parseIngredientLines(`2 eggs\n${heading}\n1 tbsp miso`)
    ).toMatchObject([
      { name: 'eggs', group: null },
      { name: 'miso', group },
    ])
  })

  test('reads a list in capitals as ingredients', () => {
    expect(parseIngredientLines('SALT\nPEPPER')).toHaveLength(2)
  })

  test('skips blank lines and rules', () => {
    expect(parseIngredientLines('salt\r\n\r\n-----\r\npepper\n')).toHaveLength(
      2
    )
  })
})
