import type { ReactNode } from 'react'
import { View } from 'react-native'
import SectionHeader from './SectionHeader'

interface Props {
  title: string
  children: ReactNode
}

/** Keeps a title closer to its own content than to the content above it. */
const Section = ({ title, children }: Props) => (
  <View>
    <SectionHeader title={title} />
    {children}
  </View>
)

export default Section
