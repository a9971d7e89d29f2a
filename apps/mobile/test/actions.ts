import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native'

const CONTROL_ROLE = /^(button|radio|checkbox|tab|link)$/

/** Returns the result of `getElement` once it is visible, as in an open sheet. */
export const findVisibleElement = (getElement) =>
  waitFor(() => {
    const element = getElement()
    expect(element).toBeVisible()
    return element
  })

/** Finds the last matching control, which is the topmost one on screen. */
export const findControl = (name) =>
  findVisibleElement(() => screen.getAllByRole(CONTROL_ROLE, { name }).at(-1))

export const findField = (label) =>
  findVisibleElement(() => screen.getAllByLabelText(label).at(-1))

export const press = async (name) => {
  const control = await findControl(name)
  await act(async () => fireEvent.press(control))
}

/** Presses twice before the app can react to the first press. */
export const pressTwice = async (name) => {
  const control = await findControl(name)
  await act(async () => {
    fireEvent.press(control)
    fireEvent.press(control)
  })
}

let touchTimestamp = 0

/** Touches a control at `pageX`, `delayMs` after the previous such touch. */
export const touchControl = async (
  name,
  { delayMs = 10_000, pageX = 100 } = {}
) => {
  const control = await findControl(name)
  touchTimestamp += delayMs
  const nativeEvent = { pageX, pageY: 500, timestamp: touchTimestamp }
  await act(async () => {
    fireEvent(control, 'pressIn', { nativeEvent })
    fireEvent.press(control)
  })
}

export const pressInAlert = async (name) => {
  const alert = within(await screen.findByTestId('alert'))
  await act(async () => fireEvent.press(alert.getByRole('button', { name })))
}

/** Replaces the text of the field with `label`, then leaves the field. */
export const fillField = async (label, text) => {
  const field = await findField(label)
  const event = { nativeEvent: {} }
  await act(async () => field.props.onFocus?.(event))
  await act(async () => fireEvent.changeText(field, text))
  await act(async () => field.props.onBlur?.(event))
}
