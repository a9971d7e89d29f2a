// The test renderer has no native views. This file supplies the two native
// behaviours that a bottom sheet needs in order to open and close.
import { createContext } from 'react'
import { Dimensions, ScrollView, View } from 'react-native'

const mockSheetLayoutContext = createContext(null)
const mockWindowLayout = { x: 0, y: 0, ...Dimensions.get('window') }

// 1. A sheet stays closed until its container, handle and content report their
// sizes. Each of its views reports the window's size a frame after mounting.
jest.mock('@gorhom/bottom-sheet', () => {
  const library = jest.requireActual('@gorhom/bottom-sheet')
  const { Provider } = mockSheetLayoutContext
  const MeasuredBottomSheet = (props) => (
    <Provider value={mockWindowLayout}>
      <library.default overrideReduceMotion="always" {...props} />
    </Provider>
  )
  return { ...library, __esModule: true, default: MeasuredBottomSheet }
})

View.contextType = mockSheetLayoutContext
View.prototype.componentDidMount = function () {
  const layout = this.context
  if (!layout || !this.props.onLayout) return
  requestAnimationFrame(() => this.props.onLayout({ nativeEvent: { layout } }))
}

ScrollView.contextType = mockSheetLayoutContext
ScrollView.prototype.componentDidMount = function () {
  const layout = this.context
  if (!layout || !this.props.onContentSizeChange) return
  requestAnimationFrame(() =>
    this.props.onContentSizeChange(layout.width, layout.height)
  )
}

// 2. Reanimated renders a view's first style and sends later ones through
// setNativeProps, which the preset discards. toBeVisible reads rendered styles.
View.prototype.setNativeProps = function ({ style }) {
  this.setState((state) => ({ style: { ...state?.style, ...style } }))
}

const renderView = View.prototype.render
View.prototype.render = function () {
  const view = renderView.call(this)
  if (!this.state) return view
  return (
    <view.type {...view.props} style={[this.props.style, this.state.style]} />
  )
}
