import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import IconBadge from '../../components/IconBadge'
import ListFallback from '../../components/ListFallback'
import QueryFallback from '../../components/QueryFallback'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import RowGroupItem from '../../components/RowGroupItem'
import Screen, { useBottomInset } from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import SectionHeader from '../../components/SectionHeader'
import { awaitWrite } from '../../components/toast/awaitWrite'
import VirtualList from '../../components/VirtualList'
import type { RedeemedBook } from '../../domain/savings/stamps'
import { useServices } from '../../services/ServicesContext'
import {
  useGetCurrentBookQuery,
  useGetRedeemedBooksInfiniteQuery,
  useRedeemBookMutation,
} from '../../store/stamps'
import { SPACING } from '../../theme/metrics'
import BookCard from './BookCard'
import CelebrationSheet from './CelebrationSheet'
import PastTreatRow from './PastTreatRow'
import { styles } from './styles'

const StampBookScreen = () => {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const bottomInset = useBottomInset()
  const bookQuery = useGetCurrentBookQuery()
  const pastBooksQuery = useGetRedeemedBooksInfiniteQuery()
  const [redeemBook] = useRedeemBookMutation()
  const [celebratedBook, setCelebratedBook] = useState<RedeemedBook | null>(
    null
  )

  const book = bookQuery.isError ? undefined : bookQuery.data
  const { data, isError, hasNextPage, fetchNextPage } = pastBooksQuery
  const pastBooks = useMemo(() => data?.pages.flat() ?? [], [data])

  const redeemTreat = async (bookId: string): Promise<void> => {
    // The next book can start full, and a second tap can land on its button
    // before the sheet has covered it.
    if (celebratedBook) return
    const result = await awaitWrite(redeemBook(bookId))
    if (!result?.data) return
    haptics.play('success')
    setCelebratedBook(result.data)
  }

  const renderFooter = () => {
    if (!data || isError) return <QueryFallback query={pastBooksQuery} />
    if (pastBooks.length > 0) return null
    return (
      <RowGroup>
        <Row
          leading={<IconBadge name="gift-outline" size={40} />}
          title={t('savings.book.noPastTreats')}
          subtitle={t('savings.book.noPastTreatsHint')}
          isTitleStrong
        />
      </RowGroup>
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('savings.book.title')} />}
    >
      {book ? (
        <VirtualList
          data={pastBooks}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <RowGroupItem
              isFirst={index === 0}
              isLast={index === pastBooks.length - 1}
            >
              <PastTreatRow book={item} />
            </RowGroupItem>
          )}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <BookCard book={book} onRedeem={() => redeemTreat(book.id)} />
              <SectionHeader title={t('savings.book.pastTreats')} />
            </View>
          }
          ListFooterComponent={renderFooter()}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => hasNextPage && void fetchNextPage()}
          onEndReachedThreshold={1}
          contentContainerStyle={[
            styles.list,
            { paddingBottom: bottomInset + SPACING.lg },
          ]}
        />
      ) : (
        <ListFallback>
          <QueryFallback query={bookQuery} />
        </ListFallback>
      )}
      {celebratedBook && (
        <CelebrationSheet
          book={celebratedBook}
          onClose={() => setCelebratedBook(null)}
        />
      )}
    </Screen>
  )
}

export default StampBookScreen
