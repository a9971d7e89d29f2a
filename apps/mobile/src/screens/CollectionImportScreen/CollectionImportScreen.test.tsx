import { screen } from '@testing-library/react-native'
import { strToU8 } from 'fflate'
import { press } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import { encodePaprikaCollection } from '../../../test/fixtures/recipeCollections'
import { renderApp } from '../../../test/renderApp'
import { createPickedFile } from '../../../test/testServices'

const chooseFile = async (content, fileFields = {}) => {
  const app = await renderApp()
  const file = content && {
    ...createPickedFile('Export.paprikarecipes', content),
    ...fileFields,
  }
  app.services.filePicker.pickFile.mockResolvedValue(file)
  await app.navigate('CollectionImport')
  await press('Choose a file')
  return file
}

test('lists the imported recipes', async () => {
  await chooseFile(encodePaprikaCollection(['Dal', 'Pho']))
  await screen.findByText('2 recipes imported')
  await press('See recipes')
  await expectText('Pho')
})

test('names an entry that failed', async () => {
  await chooseFile(
    encodePaprikaCollection(['Dal'], { 'Pho.paprikarecipe': strToU8('{') })
  )
  await expectText('Pho')
  expect(screen.getByText('Damaged in the file')).toBeVisible()
})

test('says why a file of another kind is refused', async () => {
  await chooseFile('%PDF-1.7')
  await expectText(/isn't a Paprika or Mela export/)
})

test('says how to continue after a failed write', async () => {
  const { services, navigate } = await renderApp()
  services.filePicker.pickFile.mockResolvedValue(
    createPickedFile('Export.paprikarecipes', encodePaprikaCollection(['Dal']))
  )
  await navigate('CollectionImport')
  services.databaseFile.connection.failWriteAfter(1)
  await press('Choose a file')
  await expectText(/^A recipe couldn't be saved/)
})

test('deletes its copy of the file', async () => {
  const file = await chooseFile(encodePaprikaCollection(['Dal']))
  await screen.findByText('1 recipe imported')
  expect(file.release).toHaveBeenCalledTimes(1)
})

test('reports the import when its copy of the file cannot be deleted', async () => {
  await chooseFile(encodePaprikaCollection(['Dal']), {
    release: () => {
      throw new Error('File not found')
    },
  })
  await expectText('1 recipe imported')
})

test('stays on the introduction when the picker is cancelled', async () => {
  await chooseFile(null)
  expect(screen.getByText('Bring your recipes along')).toBeVisible()
})
