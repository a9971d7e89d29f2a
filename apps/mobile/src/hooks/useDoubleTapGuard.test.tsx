import { render } from '@testing-library/react-native'
import { press, touchControl } from '../../test/actions'
import Button from '../components/Button'

let onFirstPress
let onSecondPress

beforeEach(async () => {
  onFirstPress = jest.fn()
  onSecondPress = jest.fn()
  render(
    <>
      <Button label="First" onPress={onFirstPress} />
      <Button label="Second" onPress={onSecondPress} />
    </>
  )
  await touchControl('First')
})

test('a double tap that ends on another control does not press it', async () => {
  await touchControl('Second', { delayMs: 200, pageX: 110 })
  expect(onSecondPress).not.toHaveBeenCalled()
})

test('a later tap at the same point presses the other control', async () => {
  await touchControl('Second', { delayMs: 400 })
  expect(onSecondPress).toHaveBeenCalled()
})

test('a quick tap on a neighbouring control presses it', async () => {
  await touchControl('Second', { delayMs: 200, pageX: 144 })
  expect(onSecondPress).toHaveBeenCalled()
})

test('quick taps on one control all count, as a stepper needs', async () => {
  await touchControl('First', { delayMs: 200 })
  expect(onFirstPress).toHaveBeenCalledTimes(2)
})

test('a screen reader can press a control after an ignored tap', async () => {
  await touchControl('Second', { delayMs: 200 })
  await press('Second')
  expect(onSecondPress).toHaveBeenCalledTimes(1)
})
