import { screen, waitFor } from '@testing-library/react-native'
import { findControl } from './actions'

export const expectText = (text) =>
  waitFor(() => expect(screen.getByText(text)).toBeVisible())

export const expectNoText = (text) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull())

export const expectDisplayValue = (value) =>
  waitFor(() => expect(screen.getByDisplayValue(value)).toBeVisible())

export const expectControl = async (name) =>
  expect(await findControl(name)).toBeVisible()

export const expectNoControl = (name) =>
  waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull())

/** An open sheet is modal, so queries treat all text outside it as hidden. */
export const expectTextOutsideSheet = async (text) =>
  expect(
    await screen.findByText(text, { includeHiddenElements: true })
  ).toBeOnTheScreen()
