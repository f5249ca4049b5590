type Executor = (body: { data: unknown; error: null }) => Promise<unknown>;

const definitions = new Map<string, Executor>();

/** The tasks that the system has been asked to run, with their options. */
export const registeredTasks = new Map<string, object>();

export const defineTask = (name: string, executor: Executor) => void definitions.set(name, executor);
export const isTaskRegisteredAsync = async (name: string) => registeredTasks.has(name);

export async function runRegisteredTasks(data: unknown) {
  for (const name of registeredTasks.keys()) await definitions.get(name)?.({ data, error: null });
}
