import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

export const timersStateSchema = z.object({})

export const timersSlice = createSlice({
  name: 'timers',
  initialState: {},
  reducers: {},
})
