import { Alert } from 'react-native'
import { dialogs } from './dialogs'

const showDialog = () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {})
  const choice = dialogs.show({
    title: 'Delete?',
    cancelLabel: 'Cancel',
    actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
  })
  const [, , buttons, options] = alert.mock.lastCall
  return { choice, buttons, options }
}

test.each([
  ['destructive', 'delete'],
  ['cancel', null],
])('the %s button resolves to %s', async (style, expectedChoice) => {
  const { choice, buttons } = showDialog()
  buttons.find((button) => button.style === style).onPress()
  expect(await choice).toBe(expectedChoice)
})

test('dismissing the alert resolves to null', async () => {
  const { choice, options } = showDialog()
  options.onDismiss()
  expect(await choice).toBeNull()
})
