import { act, render, screen } from '@testing-library/react-native'
import { Text, View } from 'react-native'
import VirtualList from './VirtualList'

const buildList = (items) => (
  <VirtualList data={items} renderItem={({ item }) => <Text>{item}</Text>} />
)

test('a late layout event of a removed row is ignored', async () => {
  render(buildList(['rice', 'orzo', 'salt']))
  await screen.findByText('salt')
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .find(({ props }) => props.index === 2).props

  await act(async () => screen.rerender(buildList(['orzo'])))

  const event = { nativeEvent: { layout: { width: 390, height: 52 } } }
  expect(() => onLayout(event)).not.toThrow()
})
