export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Runs asynchronous tasks one at a time. A rejection does not stop the rest. */
export const createTaskQueue = (): TaskQueue => {
  let tail: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = tail.then(task)
    tail = result.catch(() => undefined)
    return result
  }
}
