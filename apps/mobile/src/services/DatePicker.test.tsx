import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform, Pressable } from 'react-native'
import DatePicker from './DatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}))

const NOW = new Date('2027-01-13T19:20:00')
const PICKED = new Date('2027-01-11T18:00:00')

const renderPicker = () => {
  const onChange = jest.fn()
  render(
    <DatePicker
      value={NOW}
      maximumDate={NOW}
      accessibilityLabel="Date"
      onChange={onChange}
      renderRow={({ control, onPress }) =>
        control ?? <Pressable testID="row" onPress={onPress} />
      }
    />
  )
  return onChange
}

const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0]

afterEach(() => jest.restoreAllMocks())

test('on iOS, the inline control reports the picked instant', () => {
  jest.replaceProperty(Platform, 'OS', 'ios')
  const onChange = renderPicker()
  fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, PICKED)
  expect(onChange).toHaveBeenCalledWith(PICKED)
})

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'))

  test('the date dialog offers no later day than the maximum', () => {
    renderPicker()
    fireEvent.press(screen.getByTestId('row'))
    expect(getOpenDialog()).toMatchObject({ mode: 'date', maximumDate: NOW })
  })

  test('the time dialog follows the date dialog', () => {
    renderPicker()
    fireEvent.press(screen.getByTestId('row'))
    getOpenDialog().onValueChange({}, PICKED)
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED })
  })

  test('the date is kept when the time dialog is dismissed', () => {
    const onChange = renderPicker()
    fireEvent.press(screen.getByTestId('row'))
    getOpenDialog().onValueChange({}, PICKED)
    expect(onChange).toHaveBeenCalledWith(PICKED)
  })
})
