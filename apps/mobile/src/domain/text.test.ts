import { foldText } from './text'

test.each([
  ['Crème  Brûlée ', 'creme brulee'],
  ['KLÖSSE', 'Klöße'],
  ['Żurek z białą', 'zurek z biala'],
  ['ΜΟΥΣΑΚΆΣ', 'μουσακας'],
  ['Ёжики', 'ежики'],
  ['Phở', 'pho'],
  ['ｶﾚｰ', 'カレー'],
  ['Shepherd’s pie', "shepherd's pie"],
])('%s matches %s', (first, second) => {
  expect(foldText(first)).toBe(foldText(second))
})

test('kana that differ by a voicing mark stay different', () => {
  expect(foldText('パン')).not.toBe(foldText('ハン'))
})
