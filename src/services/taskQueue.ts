type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time in the order given. A failed task does not stop the next. */
export function createTaskQueue(): Enqueue {
    let last: Promise<unknown> = Promise.resolve();
    return (task) => {
        const result = last.then(task, task);
        last = result;
        return result;
    };
}
