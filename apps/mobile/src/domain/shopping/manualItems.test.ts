import { parseManualItem } from './manualItems'
import { formatItem } from './shoppingItem'

const parseLine = (line) =>
  parseManualItem({
    id: 'item',
    date: '2027-01-13',
    line,
    isChecked: false,
    createdAt: '2027-01-13T12:00:00.000Z',
  })

test.each([
  'chopped tomatoes',
  'cup noodles',
  'garlic cloves',
  'milk, eggs, bread',
  '7up',
])('"%s" has no quantity and shows as typed', (line) => {
  expect(formatItem(parseLine(line))).toBe(line)
})

test.each([
  ['2 l milk', 'milk 2 l'],
  ['2x milk', 'milk 2'],
  ['500g flour', 'flour 500 g'],
  ['a dozen eggs', 'eggs 12'],
])('"%s" shows as "%s"', (line, expected) => {
  expect(formatItem(parseLine(line))).toBe(expected)
})
