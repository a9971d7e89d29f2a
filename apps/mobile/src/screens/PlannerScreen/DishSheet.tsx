import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react'
import { useTranslation } from 'react-i18next'
import Chip from '../../components/Chip'
import ChipRow from '../../components/ChipRow'
import IconBadge from '../../components/IconBadge'
import Notice from '../../components/Notice'
import SheetSubtitle from '../../components/SheetSubtitle'
import RecipeSelector from '../../components/recipes/RecipeSelector'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import SearchField from '../../components/SearchField'
import Sheet from '../../components/Sheet'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { generateId } from '../../database/generateId'
import {
  DEFAULT_FREE_TEXT_SERVINGS,
  type PlannedDish,
  type PlanPosition,
} from '../../domain/planner/planEntry'
import type { RecipeSummary } from '../../domain/recipes/recipe'
import { MAX_MEAL_NAME_LENGTH } from '../../domain/savings/meal'
import { collapseWhitespace } from '../../domain/text'
import { useFormat } from '../../hooks/useFormat'
import {
  useAddPlanEntryMutation,
  useUpdatePlanEntryMutation,
} from '../../store/planner'

interface DishPickerProps {
  onSelect: (dish: PlannedDish) => Promise<void>
}

/** One field both searches the recipes and names a free-text meal. */
const DishPicker = ({ onSelect }: DishPickerProps) => {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const searchText = useDeferredValue(text)
  const typedName = collapseWhitespace(text)

  const selectFreeText = (freeText: string): Promise<void> =>
    onSelect({ recipeId: null, freeText, servings: DEFAULT_FREE_TEXT_SERVINGS })

  // A stable callback keeps typing from re-rendering the recipe rows.
  const selectRecipe = useCallback(
    ({ id, servings }: RecipeSummary) =>
      onSelect({ recipeId: id, freeText: null, servings }),
    [onSelect]
  )

  const renderFreeTextOptions = (): ReactElement => {
    if (typedName === '') {
      return (
        <ChipRow isWrapping>
          {t('planner.addSheet.ideas', { returnObjects: true }).map((idea) => (
            <Chip
              key={idea}
              label={idea}
              onPress={() => selectFreeText(idea)}
            />
          ))}
        </ChipRow>
      )
    }
    if (typedName.length > MAX_MEAL_NAME_LENGTH) {
      return (
        <Notice
          tone="danger"
          message={t('planner.addSheet.tooLong', {
            count: MAX_MEAL_NAME_LENGTH,
          })}
        />
      )
    }
    return (
      <RowGroup>
        <Row
          isTitleStrong
          title={t('planner.addSheet.freeText', { text: typedName })}
          subtitle={t('planner.addSheet.freeTextHint')}
          leading={<IconBadge name="add" size={40} />}
          trailing={null}
          onPress={() => selectFreeText(typedName)}
        />
      </RowGroup>
    )
  }

  return (
    <>
      <SearchField
        label={t('planner.addSheet.search')}
        value={text}
        onChangeText={setText}
      />
      <RecipeSelector
        searchText={searchText}
        header={renderFreeTextOptions()}
        onSelect={selectRecipe}
      />
    </>
  )
}

interface Props {
  position: PlanPosition
  /** The entry whose dish is replaced. Without one, the sheet adds an entry. */
  replacedId?: string
  onClose: () => void
}

const DishSheet = ({ position, replacedId, onClose }: Props) => {
  const { t } = useTranslation()
  const { formatDay } = useFormat()
  const [addPlanEntry] = useAddPlanEntryMutation()
  const [updatePlanEntry] = useUpdatePlanEntryMutation()
  const [newId] = useState(generateId)
  const { date, slot } = position

  const saveDish = async (dish: PlannedDish): Promise<void> => {
    const write = replacedId
      ? updatePlanEntry({ id: replacedId, isSkipped: false, ...dish })
      : addPlanEntry({ id: newId, date, slot, ...dish })
    if (await awaitWrite(write)) onClose()
  }

  return (
    <Sheet
      isTall
      title={t(replacedId ? 'planner.entry.change' : `planner.addSlot.${slot}`)}
      onClose={onClose}
    >
      <SheetSubtitle text={formatDay(date, 'weekdayDayMonth')} />
      <DishPicker onSelect={saveDish} />
    </Sheet>
  )
}

export default DishSheet
